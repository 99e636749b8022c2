import { gameToAppMessageSchema } from './messages';

test('a whole score is accepted', () => {
  expect(gameToAppMessageSchema.safeParse({ type: 'finished', score: 150 }).success).toBe(true);
});

test.each([
  { type: 'finished', score: -10 },
  { type: 'finished', score: 1.5 },
  { type: 'finished', score: '150' },
  { type: 'feedback', kind: 'siren' },
  { type: 'navigate' },
])('%j is rejected', (message) => {
  expect(gameToAppMessageSchema.safeParse(message).success).toBe(false);
});
