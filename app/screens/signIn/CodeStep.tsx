import { cleanSignInCode } from '@storefront/core/rules/text/codes';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Copy, Heading } from '../../components/Copy';
import { TextField } from '../../components/form/TextField';
import { Stack } from '../../components/Stack';
import type { SignInFlow } from './useSignIn';
import { showToast } from '../../services/toasts';
import { FONT } from '../../utils/theme';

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
