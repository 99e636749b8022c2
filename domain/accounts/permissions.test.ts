import { getFeatureDenial } from './permissions';

const FEATURES = ['posting', 'readingChat', 'sendingChat', 'filters', 'sharingSelfies'];

/** Returns the denied features of a fully permitted account that `fields` overrides, each with its code. */
function getDenials({ toggles = {}, ...fields } = {}) {
  const account = {
    role: 'child',
    status: 'active',
    parentId: 'parent',
    hasSelfieConsent: true,
    quietWindow: null,
    toggles: { chat: true, posting: true, filters: true, ...toggles },
    ...fields,
  };
  const denials = FEATURES.map((feature) => [feature, getFeatureDenial(account, feature)]);
  return Object.fromEntries(denials.filter(([, code]) => code !== null));
}

test('an active child with every toggle and a signed form may use everything', () => {
  expect(getDenials()).toEqual({});
});

test.each([
  ['pending_consent', 'consentPending'],
  ['banned', 'banned'],
  ['deleted', 'banned'],
])('the status %s denies everything as %s', (status, code) => {
  expect(Object.values(getDenials({ status }))).toEqual([code, code, code, code, code]);
});

test('a mute denies only what others would see', () => {
  expect(getDenials({ status: 'muted' })).toEqual({
    posting: 'muted',
    sendingChat: 'muted',
    sharingSelfies: 'muted',
  });
});

test.each([
  ['chat', { readingChat: 'chatOff', sendingChat: 'chatOff' }],
  ['posting', { posting: 'postingOff', sharingSelfies: 'postingOff' }],
  ['filters', { filters: 'filtersOff', sharingSelfies: 'filtersOff' }],
])('switching %s off denies %j', (toggle, denials) => {
  expect(getDenials({ toggles: { [toggle]: false } })).toEqual(denials);
});

test('without a signed form, only sharing selfies is denied', () => {
  expect(getDenials({ hasSelfieConsent: false })).toEqual({ sharingSelfies: 'selfieFormMissing' });
});

test('a teenager with no parent is denied chat and selfie sharing as parentMissing', () => {
  expect(getDenials({ parentId: null, toggles: { chat: false }, hasSelfieConsent: false })).toEqual({
    readingChat: 'parentMissing',
    sendingChat: 'parentMissing',
    sharingSelfies: 'parentMissing',
  });
});

test('quiet hours deny posting and sending chat', () => {
  expect(getDenials({ quietWindow: { startsAt: 0, endsAt: Infinity } })).toEqual({
    posting: 'quietHours',
    sendingChat: 'quietHours',
    sharingSelfies: 'quietHours',
  });
});
