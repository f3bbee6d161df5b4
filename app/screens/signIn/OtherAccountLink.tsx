import { cleanEmail } from '@storefront/core/rules/text/email';
import { t } from 'i18next';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useServices } from '../../contexts/services';
import { useWrite } from '../../hooks/data/useWrite';
import { Unreachable } from '../../services/api/transport';
import { forgetOpenScreen } from '../../services/device/incomingLinks';
import { showToast } from '../../services/toasts';
import { failureReason } from '../../utils/failureReason';
import type { SignInLink } from '../../utils/signInLink';
import { dropSignInLink, useSignInLink } from './useSignInLink';

function SwitchDialog({ link }: { link: SignInLink }): ReactElement {
  const { api, session } = useServices();
  const [current, setCurrent] = useState('');
  // Asked anew, since this device's sign-in may have ended. The link is then kept for the sign-in screen.
  useEffect(() => {
    api.call('GET /account').then(
      ({ email }) => (email === cleanEmail(link.email) ? dropSignInLink() : setCurrent(email)),
      (error: unknown) => error instanceof Unreachable && showToast({ tone: 'danger', title: failureReason(error) })
    );
  }, [api, link]);

  // The link is tried first, so that one that has expired signs nobody out.
  const verify = useWrite('POST /auth/verify', {
    async onDone(tokens) {
      await api.call('POST /auth/sign-out').catch(() => undefined);
      dropSignInLink();
      await session.end();
      forgetOpenScreen();
      await session.keep(tokens);
    },
    onRefused() {
      dropSignInLink();
      showToast({ tone: 'danger', title: t('account.linkExpired'), detail: t('account.stillSignedIn', { email: current }) });
      return true;
    },
  });

  return (
    <ConfirmDialog
      visible={current !== ''}
      kind="primary"
      title={t('account.switchTitle')}
      message={t('account.switchMessage', { email: link.email, current })}
      confirmLabel={t('account.switch')}
      progress={verify}
      onConfirm={() => verify.run({ body: link })}
      onCancel={dropSignInLink}
    />
  );
}

/** Asks before a sign-in link replaces the account that this device is signed in to. */
export function OtherAccountLink(): ReactElement | undefined {
  const link = useSignInLink();
  return link && <SwitchDialog key={link.code} link={link} />;
}
