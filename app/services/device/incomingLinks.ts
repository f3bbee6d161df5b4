import { addEventListener, getInitialURL } from 'expo-linking';
import { readSignInLink, type SignInLink } from '../../utils/signInLink';

/** True in a phone's browser, where the seller may prefer the installed app. */
export const canHandOverToApp = (): boolean => false;

// The system keeps reporting the link that launched the app, long after its code was used.
let launchLinkTaken = false;

/** Calls the listener with each sign-in link that opens the app. Returns a function that stops it. */
export function watchSignInLinks(listener: (link: SignInLink) => void): () => void {
  const take = (url: string | null): void => {
    const link = readSignInLink(url);
    if (link) listener(link);
  };
  if (!launchLinkTaken) void getInitialURL().then(take);
  launchLinkTaken = true;
  const subscription = addEventListener('url', ({ url }) => take(url));
  return () => subscription.remove();
}

/** A phone has no address bar to remember a screen in. */
export function forgetOpenScreen(): void {}
