import { createPhraseMatcher, excludeAfter, matchAny } from '../../phrases';
import { CLAUSE_END, INTENSIFIER } from '../../vocabulary/sharedPhrases';

import { INSULTING_ADJECTIVE, INSULTING_NOUN, MODIFIERS, READERS_ATTRIBUTE } from './vocabulary';

/** Insults only when said of the reader. */
const DEMEANING_NOUN = matchAny(`
  pig, cow, rat, whale, clown, joke, failure, mistake, disgrace, disappointment, baby, creep, brat, fool,
  nerd, noob, nobody, coward, liar, troll, psycho, waste, embarrassment,
  piece of (trash|garbage|poop|junk)
`);
const NOT_REPORTED = excludeAfter('(dont|never|didnt|doesnt) (think|say|mean|said)|not|if|nobody thinks');
const READER_IS = matchAny(`
  you are, you look, you sound, you smell, you seem, you is, you must be, are you, you will always be,
  mention is, mention looks, you guys are, you all are, so are you, you have (got to|gotta) be
`);
const DISMISSAL = matchAny(`
  shut up, go away, get lost, get out, go home, back off, buzz off, leave, nobody asked, ok, hey, bye,
  haha, lol
`);
const AFTER_INSULT = matchAny(`
  ${CLAUSE_END}, at, go, get, person, kid, face, just, nobody, stop, leave
`);
const DISPARAGEMENT = matchAny(`
  (is|are|looks|look) ${MODIFIERS} (${INSULTING_ADJECTIVE}|bad|poop|puke|vomit|a joke),
  [${INTENSIFIER}] (suck|sucks|stinks|stink)
`);
const INSULTING_PREDICATE = matchAny(`
  suck not(up|in|it|the), sucks, stink, stinks, smell ([so] bad|like (poop|trash|garbage|a)|and|$),
  disgust me, make me (sick|puke|want to (puke|vomit|throw up))
`);
const INSULTING_SUPERLATIVE = matchAny(`
  ugliest, worst, dumbest, stupidest
`);
const OWN_WORK = matchAny(`
  ever made, made, ever drew, drew, drawn, ever drawn, did, done, ever done
`);
const OTHER_LANGUAGE_INSULT = matchAny(`
  idiota, estupid*, tont*, fe, feo, fea, gord*, burr*, imbecil*, inutil, perdedor*, nul, moche
`);
const DISGUST_PREDICATE = matchAny(`
  makes me [want to] (sick|puke|vomit|throw up|gag|cringe), hurts my (eyes|ears),
  belongs in the (trash|bin|garbage|toilet)
`);

export const containsInsult = createPhraseMatcher([
  // Aimed at the reader.
  `${NOT_REPORTED} ${READER_IS} ${MODIFIERS} (${INSULTING_ADJECTIVE} not(good|nice|talented|rich)|${INSULTING_NOUN})`,
  `${NOT_REPORTED} (${READER_IS}|your [${INTENSIFIER}] (a|an)) ${MODIFIERS} [weird] ${DEMEANING_NOUN} (${CLAUSE_END}|of)`,
  `${NOT_REPORTED} (your|^ you) ${MODIFIERS} (${INSULTING_ADJECTIVE}|${INSULTING_NOUN}) ${AFTER_INSULT}`,
  `(your (so|such|a|an|the)|you (big|little|absolute)) ${MODIFIERS} (${INSULTING_ADJECTIVE}|${INSULTING_NOUN})`,
  `${NOT_REPORTED} (you|mention) {${INTENSIFIER}} ${INSULTING_PREDICATE}`,
  `(^|${DISMISSAL}|you|^ what (a|an)|mention|asked) {${INSULTING_ADJECTIVE}|big|little} ${INSULTING_NOUN} ($|lol|haha|you|go|nobody)`,
  `(${DISMISSAL}|mention) , (stupid|ugly|dumb|nerd|noob) $`,
  `^ (stupid|ugly|dumb|fat) (${DEMEANING_NOUN}|kid|girl|boy) $`,
  `(you are|your) {${INTENSIFIER}} (bad at (drawing|art|everything|this)|weird ${CLAUSE_END}|boring $|not (welcome|wanted|invited))`,
  `(you arent|your not|(you are|your) never going to be) [even] (funny|cool|smart|pretty|talented|good at anything) ${CLAUSE_END}`,
  '(you are|your) just (sad|bad|dumb)',
  '(you will|you are going to) never (be good|have friends|be anything|amount)',
  `(how|why) (are you|can you be|can anyone be|is your <word>) (so|this|that) (${INSULTING_ADJECTIVE}|bad|slow)`,
  '(ew|eww|yuck) , [look at] (you|your face)',
  `(you|your) (${INSULTING_ADJECTIVE}) {${INSULTING_ADJECTIVE}|little} (${INSULTING_NOUN}|face|head|brain|butt|self)`,
  `^ you {${INSULTING_ADJECTIVE}|little|big} (${DEMEANING_NOUN}|${INSULTING_NOUN})`,
  'waste of (space|air|oxygen|life)',
  `you (have|got) (a|an|the) (${INSULTING_ADJECTIVE}) (face|nose|voice|head|smile)`,
  'you (have|got) the brain of',

  // Aimed at the reader's work, ability or belongings.
  `${NOT_REPORTED} ${READERS_ATTRIBUTE} ${DISPARAGEMENT}`,
  `${excludeAfter('my|i (drew|made) the')} ${INSULTING_SUPERLATIVE} (thing|drawing|art|picture|post|artist) (i have|i|on|here|ever) not(${OWN_WORK})`,
  `(this|that) (drawing|art|post|picture) is ${MODIFIERS} (trash|garbage|hideous|pathetic)`,
  'you call (this|that) (art|a drawing)',
  `${READERS_ATTRIBUTE} ${DISGUST_PREDICATE}`,
  '(looks like|did) a (<number>|two|three|four|five) year old (drew|draw|made|make|did)',
  'you draw like a (baby|toddler|<number> year)',
  `(like|likes|post|posted|see|at|what is|delete) (this|that|your) (garbage|trash|junk|rubbish) ${CLAUSE_END}`,
  '(this|that|it) (sucks|is (ugly|trash|terrible|awful)) ... (like you|so do you|and you (do|are) too)',
  '(this|that) (drawing|art|picture|post) (sucks|stinks)',
  'you cant even (draw|spell|read)',
  'you cant [even] (draw|sing|do anything) ($|at all|lol|right|for|to save|just|so)',
  '(dog|cat|baby|toddler|year old|monkey|baby (brother|sister)) ... (draws|draw|do|paints) better',
  '(everyone|anyone) [else|here] (is|draws|can draw) [way] better than you',

  // Spanish, Portuguese and French.
  `(eres|sos|voce e|tu es|tes) [un|una|um|uma|muy|tan] ${OTHER_LANGUAGE_INSULT}`,
  'te odio',
  'callate',
  'nadie te quiere',
  'matate',
  'muerete',
  'ta gueule',
]);
