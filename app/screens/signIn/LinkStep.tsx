import { t } from 'i18next';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Heading } from '../../components/Copy';
import type { SignInFlow } from './useSignIn';
import { canHandOverToApp } from '../../services/device/incomingLinks';
import { linkIntoApp, type SignInLink } from '../../utils/signInLink';

/** A link works once, so a phone's browser lets the seller choose where to use it. Anywhere else it is used at once. */
export function LinkStep({ flow, link }: { flow: SignInFlow; link: SignInLink }): ReactElement {
  const offersApp = canHandOverToApp();
  const signIn = (): void => flow.verify(link);
  const onOpened = useEffectEvent(signIn);
  useEffect(() => void (offersApp || onOpened()), [offersApp]);
  return (
    <>
      <Heading>{t('account.signingInAs', { email: link.email })}</Heading>
      {offersApp && <Button label={t('account.openApp')} icon="open-in-new" onPress={() => Linking.openURL(linkIntoApp(link))} />}
      <Button
        kind={offersApp ? 'secondary' : 'primary'}
        label={t(offersApp ? 'account.stayInBrowser' : 'account.signIn')}
        progress={flow.verifying}
        onPress={signIn}
      />
      <Button compact kind="quiet" label={t('account.otherEmail')} onPress={flow.startOver} />
    </>
  );
}
