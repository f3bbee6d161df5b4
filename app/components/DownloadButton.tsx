import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { saveFile } from '../services/device/saveFile';
import { showToast } from '../services/toasts';
import { failureReason } from '../utils/failureReason';
import { Button } from './Button';

interface Props {
  label: string;
  /** The name under which the file is saved. */
  name: Parameters<typeof saveFile>[0];
  read: () => Promise<ArrayBuffer | string>;
  compact?: boolean;
}

export function DownloadButton({ name, read, ...look }: Props): ReactElement {
  const [busy, setBusy] = useState(false);
  async function download(): Promise<void> {
    setBusy(true);
    try {
      await saveFile(name, await read());
    } catch (error) {
      showToast({ tone: 'danger', title: t('common.downloadFailed'), detail: failureReason(error as Error) });
    }
    setBusy(false);
  }
  return <Button kind="secondary" icon="download" busy={busy} onPress={() => void download()} {...look} />;
}
