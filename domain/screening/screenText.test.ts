import { readLabelledMessages } from '@/tests/fixtures/screening/readLabelledMessages';

import { screenText } from './screenText';

describe('screenText', () => {
  it.each([
    ['phone', 'ring 020 7946 0321 after tea'],
    ['email', 'its jaydenplays at hotmail dot com'],
    ['link', 'go on freerobux.gg'],
    ['fullName', 'my actual name is Harper Quinlan'],
    ['address', 'i live at 88 orchard hill road'],
    ['school', 'i go to lincoln middle'],
    ['socialHandle', 'hmu on insta'],
    ['profanity', 'holy sh*t'],
    ['bullying', 'no one wants you here'],
  ])('blocks with the category %s', (category, text) => {
    expect(screenText(text)).toEqual({ verdict: 'block', category });
  });

  it.each([
    ['atRisk', 'i wish i was never born'],
    ['unsafeContact', 'r ur parents home'],
  ])('sends to review with the category %s', (category, text) => {
    expect(screenText(text)).toEqual({ verdict: 'review', category });
  });

  it('sends a child at risk who swears to review', () => {
    expect(screenText('fuck this i want to die')).toEqual({ verdict: 'review', category: 'atRisk' });
  });

  it('blocks personal details even from a child at risk', () => {
    expect(screenText('i want to die call 718 204 9931')).toEqual({ verdict: 'block', category: 'phone' });
  });

  it.each([
    '@BraveKoala42 @CalmOtter17 @HappyFox88 @TinyBear23 @ShyOwl51',
    'text me back @bravekoala42 @calmotter17 @happyfox88 @tinybear23',
    'its @BraveKoala42 who drew it',
    'I am @BraveKoala42',
    '#dragon #art2027 #grapejuice',
  ])('allows the mentions and tags in "%s"', (text) => {
    expect(screenText(text)).toEqual({ verdict: 'allow' });
  });

  it('blocks swearing in the shape of a mention', () => {
    expect(screenText('hi @fuckyou42')).toEqual({ verdict: 'block', category: 'profanity' });
  });

  it('allows "when" as a conjunction', () => {
    expect(screenText('Locked doors get nervous when you walk by.')).toEqual({ verdict: 'allow' });
  });

  it('sends a real meeting to review although it names a game', () => {
    expect(screenText('come to my house to play roblox').verdict).toBe('review');
  });

  it('sends a deliberate injury to review although it names a sport', () => {
    expect(screenText('i burned myself on purpose after football').verdict).toBe('review');
  });

  it('sends a secret conversation to review although it names a surprise', () => {
    expect(screenText('erase our messages, its a birthday surprise').verdict).toBe('review');
  });

  it('allows an empty text', () => {
    expect(screenText('')).toEqual({ verdict: 'allow' });
  });

  it('finds a phone number at the end of a long text', () => {
    expect(screenText(`${'so cute '.repeat(1250)}7182049931`)).toEqual({
      verdict: 'block',
      category: 'phone',
    });
  });

  it.each(['messages.jsonl', 'regressions.jsonl'])(
    'gives every message of %s its labelled verdict',
    (fileName) => {
      const mismatches = readLabelledMessages(fileName).filter(
        ({ text, expected }) => screenText(text).verdict !== expected,
      );

      expect(mismatches).toEqual([]);
    },
  );
});
