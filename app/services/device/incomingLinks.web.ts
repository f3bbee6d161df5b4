import { readSignInLink, type SignInLink } from '../../utils/signInLink';

export const canHandOverToApp = (): boolean => /Android|iPhone|iPad/.test(navigator.userAgent);

export function watchSignInLinks(listener: (link: SignInLink) => void): () => void {
  const take = (): void => {
    const link = readSignInLink(location.href);
    if (!link) return;
    // Keeps the code out of the address bar and the history.
    history.replaceState(null, '', location.pathname);
    listener(link);
  };
  take();
  addEventListener('hashchange', take);
  return () => removeEventListener('hashchange', take);
}

export const forgetOpenScreen = (): void => history.replaceState(null, '', '/app/');
