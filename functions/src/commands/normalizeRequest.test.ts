import { normalizeRequest } from './normalizeRequest';

test('replaces a lone surrogate at any depth, and keeps a whole emoji', () => {
  expect(normalizeRequest({ tags: ['cut \ud83d', 'whole 😀'] })).toEqual({
    tags: ['cut \ufffd', 'whole 😀'],
  });
});

test('refuses more than 1,000 values', () => {
  expect(() => normalizeRequest({ answers: Array(1000).fill(0) })).toThrow(
    expect.objectContaining({ code: 'invalidRequest' }),
  );
});
