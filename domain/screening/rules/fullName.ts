import { createPhraseMatcher, excludeAfter, matchAny } from '../phrases';
import { FAMOUS_NAME, GIVEN_NAME } from '../vocabulary/givenNames';

const PLAY_TITLE = matchAny(
  'captain, sir, lord, lady, princess, prince, king, mr, mrs, dr, doctor, professor, agent, darth',
);
const TWO_NAMES = `not(${FAMOUS_NAME}|${PLAY_TITLE}) <name> [de|del|de la] <name>`;
const KNOWN_FULL_NAME = `not(${FAMOUS_NAME}) ${GIVEN_NAME} <name>`;

const PERSON = matchAny(`
  my, (my|our) [best|little|big|baby] (friends|brothers|sisters|moms|dads|cousins|teachers|bffs|neighbors)
`);
const NAME_DECLARATION = matchAny(`
  ${PERSON} [real|full|whole|actual|legal|true] (name is|names|name), (his|her) (real|full) name is,
  ^ [the] [real|full] (name [is]|names), me llamo, mi nombre [completo|real] es, meu nome e, je mappelle
`);
const SELF_INTRODUCTION = matchAny(`
  i am [called|named|actually|really], call me, it is (me|really|actually), i go by, known as, soy, signed,
  my [best] (friend|brother|sister|cousin|bff) [is], (search|look up) [for] me
`);
const PERSONAL_DETAIL = matchAny(`
  in real life, age <number>, aged <number>, [and] i am <number>, from (class|school), here $, speaking,
  is my [real|full|whole] name, that is (me|my [real|full] name), (from|in) (my|your) class
`);
const SURNAME_LABEL = matchAny(
  'last name, last names, lastname, surname, family name, second name, apellido',
);

export const containsFullName = createPhraseMatcher([
  `${NAME_DECLARATION} [actually|really] ${TWO_NAMES}`,
  `${NAME_DECLARATION} <name> , (last name|surname) <name>`,
  `${excludeAfter('says|said|pretend|pretending|halloween|play|game')} ${SELF_INTRODUCTION} , ${KNOWN_FULL_NAME}`,
  `(hi|hey|hello|in real life) [guys|everyone] , i am [called] ${TWO_NAMES}`,
  `(i am|it is|this is|by|call me) ${TWO_NAMES} , ${PERSONAL_DETAIL}`,
  `${KNOWN_FULL_NAME} , ${PERSONAL_DETAIL}`,
  `${TWO_NAMES} is my [real|full|whole] name`,
  `(my|our|mi|^|and) ${SURNAME_LABEL} [is|es] [spelled] <name>`,
  `<name> is (my|our) ${SURNAME_LABEL}`,
  `first name [is] <word> , [and] (last|surname) [name] [is] <name>`,
]);
