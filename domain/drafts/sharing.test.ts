import { buildAccount } from '@/tests/support/samples';

import { canShareDraft, getCaptionProblem, getPostContent, getTagProblem } from './sharing';

function buildContent(fields) {
  return getPostContent({
    caption: '',
    tagText: '',
    textStyle: null,
    groupId: null,
    challengeId: null,
    ...fields,
  });
}

test('tags in the caption and in the field count once each', () => {
  expect(buildContent({ caption: 'My #Space cat', tagText: 'space, pets' }).tags).toEqual(['space', 'pets']);
});

test('a text post keeps its closing tags, which its card shows', () => {
  const textStyle = { gradient: 'blue', pictureId: 'koala' };

  expect(buildContent({ caption: ' I love #space ', textStyle }).caption).toBe('I love #space');
});

test('a challenge entry goes to no Group', () => {
  expect(buildContent({ groupId: 'cats', challengeId: 'today' }).groupId).toBeNull();
});

test.each([
  ['art', '', null],
  ['text', ' \n', 'empty'],
  ['art', 'a'.repeat(280), null],
  ['art', 'a'.repeat(281), 'tooLong'],
  ['art', '@a @b @c @d @e @E', null],
  ['art', '@a @b @c @d @e @f', 'tooManyMentions'],
])('caption case %#, of a %s draft', (kind, caption, problem) => {
  expect(getCaptionProblem(kind, buildContent({ caption }))).toBe(problem);
});

test.each([
  [{ tagText: 'a b c d e' }, null],
  [{ tagText: 'a b c d e', caption: '#f' }, 'tooMany'],
  [{ tagText: 'a'.repeat(21) }, 'tooLong'],
])('the tags of %j have the problem %s', (fields, problem) => {
  expect(getTagProblem(buildContent(fields))).toBe(problem);
});

test.each([
  [true, true, true],
  [true, false, false],
  [false, true, false],
])(
  'signed form %s and one face %s make a selfie shareable: %s',
  (hasSelfieConsent, isShareable, expected) => {
    expect(canShareDraft(buildAccount({ hasSelfieConsent }), { kind: 'selfie', isShareable })).toBe(expected);
  },
);
