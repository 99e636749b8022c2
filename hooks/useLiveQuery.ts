import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Firestore } from '@/services';
import type { LiveQuery } from '@/services/firebase/reads';
import { keepSubscribed } from '@/services/keepSubscribed';
import type { RequestError } from '@/store/api';

export interface LiveQueryResult<Value> {
  /** The last value received; it stays through a failure. */
  data: Value | undefined;
  error: RequestError | undefined;
  refetch: () => void;
}

/** Listens to `watch(firestore, ...args)` while mounted. `args` are compared as JSON. */
export function useLiveQuery<Value, Args extends unknown[]>(
  watch: (firestore: Firestore, ...args: Args) => LiveQuery<Value>,
  ...args: Args
): LiveQueryResult<Value> {
  const { firestore } = useServices();
  const key = JSON.stringify(args);
  const [result, setResult] = useState<{ key: string; data?: Value; error?: RequestError }>({ key });
  const [attemptCount, setAttemptCount] = useState(0);
  const createLiveQuery = useEffectEvent(() => watch(firestore, ...args));

  useEffect(
    () =>
      keepSubscribed(createLiveQuery(), {
        onData: (data) => setResult({ key, data }),
        onError: ({ code }) =>
          setResult((last) => ({ key, data: last.key === key ? last.data : undefined, error: { code } })),
      }),
    [key, attemptCount],
  );

  const { data, error } = result.key === key ? result : { data: undefined, error: undefined };
  return { data, error, refetch: () => setAttemptCount((count) => count + 1) };
}
