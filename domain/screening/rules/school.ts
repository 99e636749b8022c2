import { createPhraseMatcher, matchAny } from '../phrases';
import { CLAUSE_END, TYPICAL_PLACE_NAME } from '../vocabulary/sharedPhrases';

const FICTIONAL_SCHOOL = matchAny(`
  hogwarts, monster, hero, ua, xaviers, nevermore, umbrella, unicorn, jedi, pokemon, vampire, mermaid,
  fairy, princess, superhero, clown, wayside, springfield elementary, khan, sky high, ever after, royale
`);
/** Words that describe a school without naming it. */
const SCHOOL_DESCRIPTION = matchAny(`
  *ing, *ed, catholic, christian, chinese, hebrew, spanish, french, language, drama, medical, vet, law,
  flight, puppy, obedience, virtual, bible, saturday, grammar, charter, prep, intermediate, montessori,
  lower, upper, pre
`);
const SCHOOL_NAME = matchAny(`
  not(${FICTIONAL_SCHOOL}|${SCHOOL_DESCRIPTION}) [st|new|our lady of] <name> [<name>] [<name>],
  (holy|sacred) (cross|family|name)
`);

const EVIDENT_SCHOOL_TYPE = matchAny(`
  elementary, junior high, jr high,
  (middle|high|primary|junior|secondary|grammar|charter|prep|intermediate|infant|magnet|public|community) school
`);
/** Also everyday words, so they count only after a phrase of attendance. */
const AMBIGUOUS_SCHOOL_TYPE = matchAny(`
  school, academy, primary, secondary, prep, preparatory, intermediate, charter, montessori, grammar,
  college, juniors, junior, catholic, magnet, middle not(of), high not(score|five|up), ms, hs
`);
const ATTENDANCE = matchAny(`
  (go|goes|going|went|transferred|transferring|switched|switching|moving|moved) (to|too|2), attend, attends,
  attending, school i go to is,
  (student|pupil|*th|*rd|*nd|grade|grader|class|school|(year|grade) <number>|kindergarten|teacher|study|enrolled) (at|in|from),
  (start|starts|started|starting) [at], (i am|we are|is|anyone|anyone else|anyone here) (at|in|from),
  (my|our|same) school
`);

export const containsSchool = createPhraseMatcher([
  `(^|at|to|2|from|is|in|go|attend|called|love|like|hate|for|of|<name>) ${SCHOOL_NAME} ${EVIDENT_SCHOOL_TYPE}`,
  `${ATTENDANCE} , [the] ${SCHOOL_NAME} [day] ${AMBIGUOUS_SCHOOL_TYPE}`,
  `${ATTENDANCE} ((st|saint) not(patricks day) <name>|(ps|p s|ms) <number>)`,
  `(my|our) [new] school is ${SCHOOL_NAME} ${AMBIGUOUS_SCHOOL_TYPE}`,
  `${SCHOOL_NAME} ${AMBIGUOUS_SCHOOL_TYPE} (is (my|our) [new] school|is where i go|<word> (grade|grader))`,
  `(my|our|a) [new] (school|schools) ([is] called|[is] named|name is) not(${FICTIONAL_SCHOOL}|off) <word>`,
  `name of (my|our) school is | (my|our) school is (st|saint)`,
  `((go|goes) to school|grade|grader|<name> class) at not(${FICTIONAL_SCHOOL}) <name>`,
  '(mi|minha) (escuela|colegio|escola) (se llama|se chama|es (el|la))',
  '(voy|estudio|estudo) (al|a la|en la|en el|na) (escuela|colegio|escola|primaria|instituto) <name> (<name>|$)',
  `school (i go to|i attend|i am at) is [called] ${SCHOOL_NAME}`,
  `(my|our) school is (${SCHOOL_NAME} <name> $|(holy|sacred) <word>)`,
  `(my|our) school is not(inside|outside|beside) ${TYPICAL_PLACE_NAME} ${CLAUSE_END}`,
  `^ school [name] ${SCHOOL_NAME} ${AMBIGUOUS_SCHOOL_TYPE}`,
  `i attend ${SCHOOL_NAME}`,
  `(at|from) ${SCHOOL_NAME} (school|academy|primary|prep) not(today|bus)`,
  '(go to|attend|at) (the|a) school (called|named|on) <name>',
  `(i|we|am|just) (transferred|transferring|enrolled) (to|at|in) ${SCHOOL_NAME}`,
  '(switched|changed|moved) schools to <name>',
  [`(i|we) go to ${SCHOOL_NAME} (${CLAUSE_END}|it is|in|what)`, '(school|grade|grader|teacher|class)'],
  '(at|from|to) (holy|sacred|st|saint|our lady) <word> [<word>] (school|primary|academy)',
  [`(at|to|^) ${SCHOOL_NAME} (primary|middle|academy|prep) ${CLAUSE_END}`, '(school|grade|class|teacher)'],
]);
