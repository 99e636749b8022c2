import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { RequestError } from './api';
import type { SessionState } from './sessionSlice';

/** Fails a write at once while offline, where the SDK would hold it and send it after its timeout was reported. */
export function requireConnection<Argument, Result>(
  queryFn: (argument: Argument, queryApi: BaseQueryApi) => Promise<Result>,
): (argument: Argument, queryApi: BaseQueryApi) => Promise<Result | { error: RequestError }> {
  return async (argument, queryApi) => {
    const { isOnline } = (queryApi.getState() as { session: SessionState }).session;
    return isOnline ? queryFn(argument, queryApi) : { error: { code: 'unreachable' } };
  };
}
