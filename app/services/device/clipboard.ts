import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { showToast } from '../toasts';

/** Copies a text and confirms it. If that fails, the text is shown, to be copied by hand. */
export async function copyText(text: string, confirmation: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? { title: confirmation } : { tone: 'danger', title: t('common.notCopied'), detail: text });
}
