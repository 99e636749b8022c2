import type { CommandInput } from '@/domain/commands';

import { api, createCommandQueryFn, createQueryFn } from './api';

const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Signs in at once, unless the user must first see a recovery code. */
    signUp: build.mutation({
      queryFn: createQueryFn(
        async (request: CommandInput<'signUp'>, { sendCommand, memberAuthenticator }) => {
          const response = await sendCommand('signUp', request);
          if (response.recoveryCode === null) await memberAuthenticator.signIn(response.token);
          return response;
        },
      ),
    }),
    signInWithToken: build.mutation({
      queryFn: createQueryFn(({ token, isParent }: { token: string; isParent: boolean }, services) =>
        (isParent ? services.parentAuthenticator : services.memberAuthenticator).signIn(token),
      ),
    }),
    requestSignInCode: build.mutation({ queryFn: createCommandQueryFn('requestSignInCode') }),
    verifySignInCode: build.mutation({ queryFn: createCommandQueryFn('verifySignInCode') }),
    resendConsentRequest: build.mutation({ queryFn: createCommandQueryFn('resendConsentRequest') }),
  }),
});

export const {
  useSignUpMutation,
  useSignInWithTokenMutation,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useResendConsentRequestMutation,
} = accountsApi;
