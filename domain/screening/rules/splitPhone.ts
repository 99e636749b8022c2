import { areRoundNumbers, getDigitGroups, isCounting } from '../digitGroups';
import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, matchAny } from '../phrases';

import { getNumericText, hasCallingContext, MIN_PHONE_DIGIT_COUNT } from './phone';

const CONNECTING_WORD =
  /\b(?:and|then|next|last|first|ok|so|it'?s|it|is|the|rest|part|ends|starts|with|in|dash|plus|finally|now|after|that)\b/g;

const hasScoreContext = createPhraseMatcher([
  matchAny(`
  score, scores, highscore, points, level, coins, record, streak, guess, count, counting, answer, answers,
  rolled
`),
]);

interface NumericMessage {
  groups: string[];
  /** Whether the message holds only digits and connecting words, or announces a phone number. */
  isFragment: boolean;
}

function parseMessage(text: NormalizedText): NumericMessage {
  const numericText = getNumericText(text);
  const hasOtherContent = /[a-z]{2}|[=+]./.test(numericText.replace(/^\+/, '').replace(CONNECTING_WORD, ''));
  return { groups: getDigitGroups(numericText), isFragment: !hasOtherContent || hasCallingContext(text) };
}

/** Returns the fewest latest `messages` that have enough digits for a phone number, or none. */
function getLatestMessages(messages: NumericMessage[]): NumericMessage[] {
  let digitCount = 0;
  for (let index = messages.length - 1; index >= 0; index--) {
    digitCount += messages[index]?.groups.join('').length ?? 0;
    if (digitCount >= MIN_PHONE_DIGIT_COUNT) return messages.slice(index);
  }
  return [];
}

/** Whether the last of `texts` completes a phone number that the earlier ones begin. */
export function completesPhoneNumber(texts: NormalizedText[]): boolean {
  const allMessages = texts.map(parseMessage);
  if (allMessages.at(-1)?.groups.length === 0) return false;
  const messages = getLatestMessages(allMessages.filter(({ groups }) => groups.length > 0));
  // The digits of a single message are for `containsPhoneNumber` to judge.
  if (messages.length < 2) return false;

  const groups = messages.flatMap((message) => message.groups);
  const areFragments = messages.every(({ isFragment }) => isFragment);
  const grouping = groups.map((group) => group.length).join('-');
  const hasPhoneGrouping = grouping === '3-4';
  if (!areFragments && !hasPhoneGrouping) return false;

  const hasLeadingZero = groups.some((group) => /^0\d/.test(group));
  if (hasLeadingZero || texts.some(hasCallingContext)) return true;
  if (isCounting(groups) || areRoundNumbers(groups)) return false;
  // A score excuses nothing that is grouped as a phone number.
  if (hasPhoneGrouping) return messages.some(({ isFragment }) => isFragment);
  // Two groups of four are common as scores, and no United States number has eight digits.
  return !texts.some(hasScoreContext) && grouping !== '4-4';
}
