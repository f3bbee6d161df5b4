import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';
import { canHandOverToApp, watchSignInLinks } from '../../services/device/incomingLinks';
import { failureReason } from '../../utils/failureReason';
import { showFieldErrors } from '../../utils/formErrors';
import { readServerUrl } from './serverUrl';
import type { SignInLink } from '../../utils/signInLink';
import { useRead } from '../../hooks/data/useRead';
import { useWrite, type WriteProgress } from '../../hooks/data/useWrite';

export interface SignInFlow {
  /** `handover` asks whether a link should open in the app or stay in the browser. */
  step: 'email' | 'code' | 'handover';
  form: UseFormReturn<SignInLink & { server: string }>;
  health: { demo: boolean; mail: boolean } | undefined;
  expired: boolean;
  sending: WriteProgress;
  verifying: WriteProgress;
  openingDemo: WriteProgress;
  sendCode: () => Promise<boolean>;
  verify: () => void;
  openDemo: () => void;
  startOver: () => void;
}

export function useSignIn(): SignInFlow {
  const { session, server } = useServices();
  const endedBy = useStore(session.state, state => state.endedBy);
  const [step, setStep] = useState<SignInFlow['step']>('email');
  const form = useForm({ defaultValues: { email: '', code: '', server: server.getState().url } });
  const health = useRead('GET /health', { enabled: useStore(server, ({ url }) => url !== '') }).data;

  const sending = useWrite('POST /auth/email', {
    refresh: ['/health'],
    onRefused: refusal => showFieldErrors(form, refusal),
    onDone() {
      form.resetField('code');
      setStep('code');
    },
  });
  const verifying = useWrite('POST /auth/verify', {
    onDone: session.keep,
    onRefused(refusal) {
      setStep('code');
      form.setError('code', { message: failureReason(refusal) }, { shouldFocus: true });
      return true;
    },
  });
  const openingDemo = useWrite('POST /auth/demo', { onDone: session.keep });

  const verify = (): void => void verifying.run({ body: { email: form.getValues('email'), code: form.getValues('code') } });
  const openDemo = (): void => void openingDemo.run();

  const onLink = useEffectEvent((link: SignInLink) => {
    form.setValue('email', link.email);
    form.setValue('code', link.code);
    if (server.getState().url === '') return;
    // A code works once, so a phone's browser must not use it before the seller has chosen where to sign in.
    if (canHandOverToApp()) return setStep('handover');
    setStep('code');
    verify();
  });
  useEffect(() => watchSignInLinks(link => onLink(link)), []);

  const entersByItself = health?.demo && endedBy !== 'seller';
  const onDemo = useEffectEvent(openDemo);
  useEffect(() => void (entersByItself && onDemo()), [entersByItself]);

  return {
    step,
    form,
    health,
    expired: endedBy === 'server' && health?.demo !== true,
    sending,
    verifying,
    openingDemo,
    verify,
    openDemo,
    startOver: () => setStep('email'),
    async sendCode() {
      const { url, change } = server.getState();
      const typed = readServerUrl(form.getValues('server'));
      if (typed && typed !== url) await change?.(typed);
      return (await sending.run({ body: { email: form.getValues('email') } })).ok;
    },
  };
}
