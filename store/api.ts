import { type BaseQueryApi, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Account } from '@/domain/accounts/schema';
import type { CommandInput, CommandName, CommandResponse } from '@/domain/commands';
import { CommandError, type ErrorCode, getErrorCode } from '@/domain/errors';
import type { Services } from '@/services';

import type { SessionState } from './sessionSlice';

export interface RequestError {
  code: ErrorCode;
}

/** Each feature adds its endpoints with `api.enhanceEndpoints({ addTagTypes }).injectEndpoints`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<RequestError>(),
  tagTypes: ['Posts'],
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

interface RequestContext extends Services {
  /** Throws `sessionEnded` when no one is signed in. */
  getAccount: () => Account;
}

type QueryFn<Argument, Result> = (
  argument: Argument,
  queryApi: BaseQueryApi,
) => Promise<{ data: Result } | { error: RequestError }>;

/** Adapts a service call to a `queryFn`: it receives the services, and a failure becomes `{ code }`. */
export function createQueryFn<Argument, Result>(
  request: (argument: Argument, context: RequestContext) => Promise<Result>,
): QueryFn<Argument, Result> {
  return async (argument, { extra, getState }) => {
    const getAccount = (): Account => {
      const { account } = (getState() as { session: SessionState }).session;
      if (!account) throw new CommandError('sessionEnded');
      return account;
    };
    try {
      const result = await request(argument, { ...(extra as Services), getAccount });
      // RTK Query treats undefined data as a fault, so a request with no result yields null.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: { code: getErrorCode(error) } };
    }
  };
}

export function createCommandQueryFn<Name extends CommandName>(
  name: Name,
): QueryFn<CommandInput<Name>, CommandResponse<Name>> {
  return createQueryFn((request, { sendCommand }) => sendCommand(name, request));
}
