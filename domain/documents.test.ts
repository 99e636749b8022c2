import { z } from 'zod';

import { idSchema, parseDocument, timestampSchema } from './documents';

test.each([
  ['a Date', new Date(1500)],
  ['a Firestore timestamp', { toMillis: () => 1500 }],
  ['an already parsed time', 1500],
])('%s is read as epoch milliseconds', (_description, value) => {
  expect(timestampSchema.parse(value)).toBe(1500);
});

test.each([null, undefined, 'yesterday'])('%j is not a time', (value) => {
  expect(timestampSchema.safeParse(value).success).toBe(false);
});

test.each(['', 'posts/other', '..', '__id__', 'a'.repeat(129)])('%j is not an id', (id) => {
  expect(idSchema.safeParse(id).success).toBe(false);
});

test('a document’s own id replaces a stored id field', () => {
  const snapshot = { id: 'real', data: () => ({ id: 'stored' }) };

  expect(parseDocument(z.object({ id: z.string() }), snapshot)).toEqual({ id: 'real' });
});
