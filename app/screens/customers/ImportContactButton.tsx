import { t } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { Button } from '../../components/Button';
import { log } from '../../utils/log';
import { canImportContacts, pickContact, type PhoneContact } from '../../services/device/phoneContacts';
import { showToast } from '../../services/toasts';

/** Hidden where contacts are denied, and on the web. */
export function ImportContactButton({ onPick }: { onPick: (contact: PhoneContact) => void }): ReactElement | null {
  const [offered, setOffered] = useState(false);
  const [picking, setPicking] = useState(false);

  useEffect(() => {
    const check = (): void => void canImportContacts().then(setOffered, () => setOffered(false));
    check();
    // The seller may change the permission in the phone's settings and come back.
    const watcher = AppState.addEventListener('change', state => state === 'active' && check());
    return () => watcher.remove();
  }, []);

  async function pick(): Promise<void> {
    setPicking(true);
    try {
      const contact = await pickContact();
      if (contact === 'denied') {
        setOffered(false);
        showToast({ tone: 'info', title: t('customers.importDenied') });
      } else if (contact) onPick(contact);
    } catch (error) {
      log.warn('A contact could not be read', error);
      showToast({ tone: 'danger', title: t('customers.importFailed') });
    } finally {
      setPicking(false);
    }
  }

  return offered ? (
    <Button compact kind="quiet" icon="contacts" label={t('customers.import')} busy={picking} onPress={() => void pick()} />
  ) : null;
}
