import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Copy } from '../../components/Copy';
import type { SignInFlow } from './useSignIn';
import { linkIntoApp } from '../../utils/signInLink';

export function HandoverStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { t } = useTranslation();
  const link = flow.form.getValues();
  return (
    <>
      <Copy role="heading" variant="heading">
        {t('account.signingInAs', { email: link.email })}
      </Copy>
      <Button label={t('account.openApp')} icon="open-in-new" onPress={() => Linking.openURL(linkIntoApp(link))} />
      <Button kind="secondary" label={t('account.stayInBrowser')} progress={flow.verifying} onPress={flow.verify} />
    </>
  );
}
