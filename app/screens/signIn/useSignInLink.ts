import { useEffect } from 'react';
import { create } from 'zustand';
import { watchSignInLinks } from '../../services/device/incomingLinks';
import type { SignInLink } from '../../utils/signInLink';

// Outside any screen, since a link may open the app just as an old sign-in turns out to have ended.
const useOpened = create<{ link?: SignInLink }>(() => ({}));

export const dropSignInLink = (): void => useOpened.setState({ link: undefined });

/** The sign-in link that opened the app, until it is dropped. */
export function useSignInLink(): SignInLink | undefined {
  useEffect(() => watchSignInLinks(link => useOpened.setState({ link })), []);
  return useOpened(state => state.link);
}
