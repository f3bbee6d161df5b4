import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';
import { awaitedCodeAddress, rememberAwaitedCode } from '../../repositories/awaitedCode';
import { failureReason, showFieldErrors } from '../../utils/failureReason';
import { readServerUrl } from './serverUrl';
import type { SignInLink } from '../../utils/signInLink';
import { useRead } from '../../hooks/data/useRead';
import { useWrite, type WriteProgress } from '../../hooks/data/useWrite';
import { dropSignInLink, useSignInLink } from './useSignInLink';

export interface SignInFlow {
  step: 'email' | 'code';
  /** A link from a sign-in mail, which takes the step's place until it is used. */
  link: SignInLink | undefined;
  form: UseFormReturn<SignInLink & { server: string }>;
  health: { demo: boolean; mail: boolean } | undefined;
  /** Why the seller is back here, or has to wait. */
  notice: string | undefined;
  sending: WriteProgress;
  verifying: WriteProgress;
  openingDemo: WriteProgress;
  sendCode: () => Promise<boolean>;
  verify: (link?: SignInLink) => void;
  openDemo: () => void;
  startOver: () => void;
}

export function useSignIn(): SignInFlow {
  const { session, server } = useServices();
  const endedBy = useStore(session.state, state => state.endedBy);
  const [step, setStep] = useState<SignInFlow['step']>('email');
  const form = useForm({ defaultValues: { email: '', code: '', server: server.getState().url } });
  const hasServer = useStore(server, ({ url }) => url !== '');
  const health = useRead('GET /health', { enabled: hasServer }).data;
  const link = useSignInLink();
  const [notice, setNotice] = useState<string>();

  const sending = useWrite('POST /auth/email', {
    refresh: ['/health'],
    onRefused(refusal) {
      if (refusal.code !== 'too_often') return showFieldErrors(form, refusal);
      setNotice(failureReason(refusal));
      return true;
    },
    onDone() {
      rememberAwaitedCode(form.getValues('email'));
      form.resetField('code');
      setStep('code');
    },
  });
  const verifying = useWrite('POST /auth/verify', {
    async onDone(tokens) {
      rememberAwaitedCode(null);
      dropSignInLink();
      await session.keep(tokens);
    },
    onRefused(refusal) {
      if (link) setNotice(t('account.linkExpired'));
      else form.setError('code', { message: failureReason(refusal) }, { shouldFocus: true });
      dropSignInLink();
      setStep('code');
      return true;
    },
  });
  const openingDemo = useWrite('POST /auth/demo', { onDone: session.keep });
  const openDemo = (): void => void openingDemo.run();

  useEffect(() => void (link && form.setValue('email', link.email)), [form, link]);

  const resume = useEffectEvent((email: string | undefined) => {
    if (!email || link || form.getValues('email') !== '') return;
    form.setValue('email', email);
    setStep('code');
  });
  useEffect(() => void awaitedCodeAddress().then(email => resume(email)), []);

  const entersByItself = health?.demo && endedBy !== 'seller';
  const onDemo = useEffectEvent(openDemo);
  useEffect(() => void (entersByItself && onDemo()), [entersByItself]);

  return {
    step,
    form,
    health,
    link: hasServer ? link : undefined,
    notice: notice ?? (step === 'email' && endedBy === 'server' && !health?.demo ? t('account.expired') : undefined),
    sending,
    verifying,
    openingDemo,
    verify: (body = { email: form.getValues('email'), code: form.getValues('code') }) => void verifying.run({ body }),
    openDemo,
    startOver() {
      rememberAwaitedCode(null);
      dropSignInLink();
      setNotice(undefined);
      setStep('email');
    },
    async sendCode() {
      setNotice(undefined);
      dropSignInLink();
      const { url, change } = server.getState();
      const typed = readServerUrl(form.getValues('server'));
      if (typed && typed !== url) await change?.(typed);
      return (await sending.run({ body: { email: form.getValues('email') } })).ok;
    },
  };
}
