import { CommandError } from '@/domain/errors';

/** Runs `operation` after the earlier ones have settled. Rejects with `storageFailed`. */
type RunExclusively = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Serializes storage operations that read and then write, so that none overwrites another's change. */
export function createStorageQueue(): RunExclusively {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation).catch((error: unknown) => {
      throw new CommandError('storageFailed', String(error));
    });
    lastOperation = result.catch(() => {});
    return result;
  };
}
