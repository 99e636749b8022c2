import type { Login } from '@/domain/accounts/commands';
import { useSignInWithTokenMutation, useVerifySignInCodeMutation } from '@/store/accountsApi';

interface CodeSignIn {
  signIn: (code: string) => Promise<void>;
  isLoading: boolean;
  error: unknown;
}

/** A code works once, so a retry after a failed token exchange reuses the token that the code gave. */
export function useCodeSignIn(login: Login): CodeSignIn {
  const [verifyCode, verification] = useVerifySignInCodeMutation();
  const [signInWithToken, exchange] = useSignInWithTokenMutation();

  async function signIn(code: string): Promise<void> {
    const isVerified = verification.isSuccess && verification.originalArgs?.code === code;
    const { data } = isVerified ? verification : await verifyCode({ login, code });
    if (data) await signInWithToken({ token: data.token, isParent: login.kind === 'parent' });
  }

  // After a successful exchange the spinner stays until the session replaces the screen.
  const isLoading = verification.isLoading || exchange.isLoading || exchange.isSuccess;
  return { signIn, isLoading, error: isLoading ? null : (verification.error ?? exchange.error) };
}
