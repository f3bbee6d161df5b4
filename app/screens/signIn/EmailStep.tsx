import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useServices } from '../../contexts/services';
import type { SignInFlow } from './useSignIn';
import { readServerUrl } from './serverUrl';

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
          label={t('account.server')}
          hint={t('account.serverHint')}
          check={typed => (readServerUrl(typed) ? undefined : t('account.notAServer'))}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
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
