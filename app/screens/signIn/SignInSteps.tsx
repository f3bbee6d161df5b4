import { LIMITS } from '@storefront/core/rules/limits';
import { cleanSignInCode } from '@storefront/core/rules/text/codes';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Copy, Heading } from '../../components/Copy';
import { TextField } from '../../components/form/TextField';
import { Stack } from '../../components/Stack';
import { useServices } from '../../contexts/services';
import { canHandOverToApp } from '../../services/device/incomingLinks';
import { showToast } from '../../services/toasts';
import { linkIntoApp, type SignInLink } from '../../utils/signInLink';
import { FONT } from '../../utils/theme';
import { readServerUrl } from './serverUrl';
import type { SignInFlow } from './useSignIn';

export function EmailStep({ flow }: { flow: SignInFlow }): ReactElement {
  const server = useStore(useServices().server);
  const [editsServer, setEditsServer] = useState(server.url === '');
  const { control, handleSubmit } = flow.form;
  const submit = handleSubmit(flow.sendCode);

  return (
    <>
      {editsServer && (
        <TextField
          control={control}
          name="server"
          kind="link"
          most={LIMITS.name}
          label={t('account.server')}
          hint={t('account.serverHint')}
          check={typed => (readServerUrl(typed) ? undefined : t('account.notAServer'))}
        />
      )}
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('account.email')}
        hint={t('account.emailHint')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('account.sendCode')} progress={flow.sending} onPress={submit} />
      {flow.health?.demo && <Button kind="secondary" label={t('account.openDemo')} progress={flow.openingDemo} onPress={flow.openDemo} />}
      {server.change && !editsServer && (
        <Button compact kind="quiet" icon="edit" label={t('account.serverIs', { url: server.url })} onPress={() => setEditsServer(true)} />
      )}
    </>
  );
}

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

const isCode = (typed: string): boolean => /^\d{6}$/.test(cleanSignInCode(typed));

export function CodeStep({ flow }: { flow: SignInFlow }): ReactElement {
  const { control, handleSubmit, getValues } = flow.form;
  const email = getValues('email').trim();
  const printed = flow.health?.mail === false;
  const submit = handleSubmit(() => flow.verify());
  const resend = async (): Promise<void> => {
    if (await flow.sendCode()) showToast({ title: t('account.resent') });
  };

  return (
    <>
      <Stack gap="xs">
        <Heading>{t(printed ? 'account.enterCode' : 'account.checkMail')}</Heading>
        <Copy color="muted">{t(printed ? 'account.codePrinted' : 'account.codeSent', { email })}</Copy>
      </Stack>
      <TextField
        control={control}
        name="code"
        label={t('account.code')}
        check={typed => (isCode(typed) ? undefined : t('account.notACode'))}
        onChangeText={typed => isCode(typed) && flow.verify()}
        onSubmitEditing={() => submit()}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button label={t('account.signIn')} progress={flow.verifying} onPress={submit} />
      <Stack row wrap spread gap="none">
        <Button compact kind="quiet" label={t('account.resend')} progress={flow.sending} onPress={resend} />
        <Button compact kind="quiet" label={t('account.otherEmail')} onPress={flow.startOver} />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ code: { fontSize: FONT.figure, letterSpacing: 6, textAlign: 'center' } });
