import { CommandError } from '@/domain/errors';

/** The largest valid request, a quiz, has about 300. A schema spends memory on each invalid value. */
const MAX_VALUE_COUNT = 1000;

/**
 * Returns a copy of `request` without lone surrogates, which Firestore cannot store and which a text
 * field leaves when it truncates an emoji. Throws `invalidRequest` for more than `MAX_VALUE_COUNT` values.
 */
export function normalizeRequest(request: unknown): unknown {
  let valueCount = 0;
  const json = JSON.stringify(request ?? null, (_key, value: unknown) => {
    valueCount += 1;
    if (valueCount > MAX_VALUE_COUNT) {
      throw new CommandError('invalidRequest', `The request has more than ${MAX_VALUE_COUNT} values.`);
    }
    return typeof value === 'string' ? value.toWellFormed() : value;
  });
  return JSON.parse(json);
}
