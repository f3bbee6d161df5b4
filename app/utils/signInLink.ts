export interface SignInLink {
  email: string;
  code: string;
}

/** Reads the link in a sign-in mail, or its twin that opens the phone app. */
export function readSignInLink(url: string | null): SignInLink | undefined {
  const fields = new URLSearchParams(url?.split('/sign-in#')[1] ?? '');
  const [email, code] = [fields.get('email'), fields.get('code')];
  return email && code ? { email, code } : undefined;
}

export const APP_LINK_PREFIX = 'sellerstorefront://';

export const linkIntoApp = ({ email, code }: SignInLink): string => `${APP_LINK_PREFIX}app/sign-in#${new URLSearchParams({ email, code })}`;
