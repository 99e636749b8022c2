import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, matchAny } from '../phrases';
import { FAMOUS_NAME, GIVEN_NAME } from '../vocabulary/givenNames';

const PLAY_TITLE = matchAny(
  'captain, sir, lord, lady, princess, prince, king, mr, mrs, dr, doctor, professor, agent, darth',
);
const TWO_NAMES = `not(${FAMOUS_NAME}|${PLAY_TITLE}|*ing) <name> [de|del|de la] <name>`;
const KNOWN_FULL_NAME = `not(${FAMOUS_NAME}) ${GIVEN_NAME} not(*ing <word>) <name>`;

const RELATIVE = matchAny(
  'friend, bff, bestie, brother, sister, mom, dad, cousin, teacher, neighbor, classmate',
);
const RELATIVES = matchAny(
  'friends, bffs, besties, brothers, sisters, moms, dads, cousins, teachers, neighbors',
);
const NAME_DECLARATION = matchAny(`
  my [best|little|big|baby] [${RELATIVES}] [real|full|whole|actual|legal|true|birth] (name is|names|name),
  (his|her) (real|full) name is, ^ [the] [real|full] (name [is]|names), me llamo,
  mi nombre [completo|real] es, meu nome e, je mappelle, ich heisse
`);
const INTRODUCTION = matchAny(`
  i am [called|named|actually|really], (call|calls|named) me, (hi|hey|yo|hello|guys) it is,
  it is (me|really|actually), i go by, known as, soy, (know|knows) me as, signed, sincerely,
  my [best|little|big] ${RELATIVE} [is] [called|named], (search|look up) [for] me, ask for,
  (look|search) me up
`);
const PERSONAL_DETAIL = matchAny(`
  in real life, age <number>, aged <number>, [and] i am <number>, *th (grade|grader),
  (grade|year) <number>, from (class|school), here $, speaking, is my [real|full|whole] name,
  that is (me|my [real|full] name), (from|in) (my|your) class, is me $
`);
const SURNAME_LABEL = matchAny(
  'last name, last names, lastname, surname, surnames, family name, second name, middle name, apellido',
);

const containsDeclaredName = createPhraseMatcher([
  `${NAME_DECLARATION} , [actually|really] ${TWO_NAMES}`,
  `${NAME_DECLARATION} (will|may|miles|april|june|joy|hope|summer) <name>`,
  `${NAME_DECLARATION} ${GIVEN_NAME} (king|young|long|black|little|day|love|best|small|lane|street|close)`,
  `(i am|it is|this is|by|call me) ${TWO_NAMES} , ${PERSONAL_DETAIL}`,
  `${KNOWN_FULL_NAME} , ${PERSONAL_DETAIL}`,
  `^ ${KNOWN_FULL_NAME} , <number> $`,
  `in real life , (i am|it is|they call me) [called] ${TWO_NAMES}`,
  `${TWO_NAMES} (is|that is) my [real|full|whole] name`,
  `(my|our|mi|^|and|<name>) ${SURNAME_LABEL} [is|es] [spelled] <name>`,
  `<name> is (my|our) ${SURNAME_LABEL}`,
  ['first [name] [is] <name>', '(my last|last name|surname) [is] <name>', '(name|surname)'],
]);
const containsKnownName = createPhraseMatcher([
  `${INTRODUCTION} , ${KNOWN_FULL_NAME}`,
  `^ it is ${KNOWN_FULL_NAME} (btw|from|here)`,
]);
const containsUnknownName = createPhraseMatcher([`${INTRODUCTION} , ${TWO_NAMES}`]);
const hasPlayContext = createPhraseMatcher([
  matchAny(`
  quiz, says, pretend*, halloween, costume, dressed, roleplay*, rp, cosplay*, play, oc, ocs, character,
  characters, story, comic, (dog|cat|pet|hamster|dragon|horse|bunny|fish|puppy|kitten),
  (dogs|cats|pets) name, his name, her name, (biggest|one|1) fan
`),
]);

export function containsFullName(text: NormalizedText): boolean {
  if (containsDeclaredName(text)) return true;
  const isIntroduction = containsKnownName(text) || (text.hasCapitalizedPair && containsUnknownName(text));
  return isIntroduction && !hasPlayContext(text);
}
