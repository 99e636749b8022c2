import type { Services } from '@/services';

/** Signs in with the `memberToken` or `parentToken` of the preview's URL, as the end-to-end tests do. */
export function signInFromUrl({ memberAuthenticator, parentAuthenticator }: Services): void {
  const parameters = new URLSearchParams(location.search);
  const memberToken = parameters.get('memberToken');
  const parentToken = parameters.get('parentToken');
  history.replaceState(null, '', location.pathname);

  if (memberToken) void memberAuthenticator.signIn(memberToken);
  if (parentToken) void parentAuthenticator.signIn(parentToken);
}
