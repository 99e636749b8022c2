import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, excludeAfter, matchAny } from '../phrases';
import { CLAUSE_END, hasFictionalContext, INTENSIFIER } from '../vocabulary/sharedPhrases';

const INSULTING_ADJECTIVE = matchAny(`
  stupid, dumb, ugly, fat, worthless, useless, pathetic, annoying, disgusting, gross, lame, hideous, brainless,
  braindead, brain dead, talentless, untalented, smelly, stinky, cringe, cringy, trash, garbage, rubbish, awful,
  terrible, horrible, nasty, dumbest, stupidest, ugliest, fattest, lamest, worst, idiotic, fugly, hopeless,
  unwanted, embarrassing, gay, obese, repulsive
`);
/** Insults even as a bare form of address. */
const INSULTING_NOUN = matchAny(`
  idiot, idiots, moron, morons, loser, losers, dummy, dumbo, weirdo, freak, crybaby, cry baby, fatty, fatso,
  imbecile, dimwit, nitwit, jerk, scumbag, dork, wimp, butthead, dumbhead, poopyhead, lowlife
`);
/** Insults only when said of the reader. */
const DEMEANING_NOUN = matchAny(`
  pig, cow, rat, whale, clown, joke, failure, mistake, disgrace, disappointment, baby, creep, brat, fool, nerd, noob,
  nobody, coward, liar, troll, psycho, waste, embarrassment, piece of (trash|garbage|poop|junk)
`);
const MODIFIERS = `{${INTENSIFIER}|a|an|the|most|biggest|big|little|total|complete|absolute|huge|as}`;
const NOT_REPORTED = excludeAfter('(dont|never|didnt|doesnt) (think|say|mean|said)|not|if|nobody thinks');
const READER_IS = matchAny(`
  you are, you look, you sound, you smell, you seem, you is, you must be, are you, you will always be, mention is,
  mention looks, you guys are, you all are, so are you, you have (got to|gotta) be
`);
const READERS_ATTRIBUTE = matchAny(`
  your [new|whole] (art|artwork|drawing|drawings|picture|pictures|painting|post|posts|video|videos|face|hair|voice),
  your (oc|avatar|comic|animation|work|style|mom|dad|family|teeth|selfie|outfit|idea|ideas|story|song|stuff|profile)
`);
const DISMISSAL = matchAny(
  'shut up, go away, get lost, get out, go home, back off, buzz off, leave, nobody asked, ok, hey, bye, haha, lol',
);

const containsInsult = createPhraseMatcher([
  `${NOT_REPORTED} ${READER_IS} ${MODIFIERS} (${INSULTING_ADJECTIVE} not(good|talented|rich)|${INSULTING_NOUN})`,
  `${NOT_REPORTED} (${READER_IS}|your) ${MODIFIERS} [weird] ${DEMEANING_NOUN} (${CLAUSE_END}|of)`,
  `${NOT_REPORTED} (your|^ you) ${MODIFIERS} (${INSULTING_ADJECTIVE}|${INSULTING_NOUN}) (${CLAUSE_END}|at|go|get|person|kid|face|just|nobody|stop|leave)`,
  `(your (so|such|a|an|the)|you (big|little|absolute)) ${MODIFIERS} (${INSULTING_ADJECTIVE}|${INSULTING_NOUN})`,
  `${NOT_REPORTED} ${READERS_ATTRIBUTE} ((is|are|looks|look) ${MODIFIERS} (${INSULTING_ADJECTIVE}|bad|poop|puke|vomit|a joke)|[${INTENSIFIER}] (suck|sucks|stinks|stink))`,
  `${NOT_REPORTED} (you|mention) {${INTENSIFIER}} (suck|sucks|stink|stinks|smell (bad|like (poop|trash|garbage|a)|$)|disgust me|make me (sick|puke|want to (puke|vomit|throw up)))`,
  `(^|${DISMISSAL}|you|what a|what an|mention|asked) {${INSULTING_ADJECTIVE}|big|little} ${INSULTING_NOUN} ($|lol|haha|you|go|nobody)`,
  `(${DISMISSAL}|mention) , (stupid|ugly|dumb|nerd|noob) $ | ^ (stupid|ugly|dumb|fat) (${DEMEANING_NOUN}|kid|girl|boy) $`,
  `(you are|your) {${INTENSIFIER}} (bad at (drawing|art|everything|this)|weird ${CLAUSE_END}|boring $|not (welcome|wanted|invited))`,
  `(ugliest|worst|dumbest|stupidest) (thing|drawing|art|picture|post|artist) (i have|i|on|here) not(ever made|made|ever drew|drew|drawn|ever drawn|did|done|ever done)`,
  `(this|that) (drawing|art|post|picture) is ${MODIFIERS} (trash|garbage|hideous|pathetic) | you call (this|that) (art|a drawing)`,
  '(eres|sos|voce e|tu es|tes) [un|una|um|uma|muy|tan] (idiota|estupid*|tont*|fe|feo|fea|gord*|burr*|imbecil*|inutil|perdedor*|nul|moche)',
  'te odio | callate | nadie te quiere | matate | muerete | ta gueule',
]);

const containsExclusion = createPhraseMatcher([
  `nobody [here] {${INTENSIFIER}|ever|will|would|is going to} (likes|like|loves|love|wants|want|cares about|needs|miss|would miss) (you|your|mention)`,
  `nobody [here] (wants to|would want to|will ever|will) (be your|(see|play with|talk to|sit with|be friends with) (you|your))`,
  '^ nobody (asked|cares) ($|you|for your|lol) | nobody asked you',
  `(everyone|we all|we|i|they all|whole (class|school)) [here] {${INTENSIFIER}} (hate|hates|cant stand) (you|mention) not(have|had|are|cant|got|feel|guys are|were)`,
  `(i|we|everyone) (hate|hates) ${READERS_ATTRIBUTE} | (everyone|we all|we) (is|are) laughing at you`,
  '(you|mention) (have|has|got) (no|zero|0) (friends|talent|life|brain|skill|skills) | you dont have any friends',
  'you dont (belong|deserve to|deserve friends|matter) | (we|i) dont (want|like) you (here|$|anymore|around|in)',
  `(mom|dad|parents|family) (doesnt|dont) [even] (love|want|like) you | (mom|dad|parents|family) (hate|hates) you`,
  'you (cant|cannot) [even] (draw|sing|do anything) ($|at all|lol|right|for|to save|just|so) | you cant sit with us',
  '(you should|just|please|do us a favor and) (quit|stop|give up) (drawing|posting|art) ($|forever|you|your|already|nobody)',
  'you should [just] (quit|give up|leave) ($|forever|this app|and never) | delete your (account|art|face)',
  '(dog|cat|baby|toddler|year old|monkey|baby (brother|sister)) ... (draws|draw|do|paints) better',
  'shut up ($|you|nobody|already|mention|about|and go|and leave) | shut your (mouth|face|trap) | get a life | get lost $',
  '(^|just|mention) go away ($|you|nobody|forever|and) | go cry | waste of (space|air|oxygen|life)',
  'better [off] (without you|if you (were|werent|never|didnt)) | wish you (were|was) (dead|never born|gone)',
  '(go|should|just|^) (kill|hang|unalive|neck|end) yourself | drink bleach | go jump off | drop dead',
  '(you should [just] [go]|hope you|go|why dont you [just]|^ just) (die|disappear) not(your|it|of)',
]);

const containsThreat = createPhraseMatcher([
  '(i will|i am going to|i want to|we will|we are going to) (kill|hurt|punch|stab|strangle|kick|slap|smack|shoot) (you|your face)',
  '(will|going to) beat you up | you will be sorry | watch your back $',
]);

export function containsBullying(text: NormalizedText): boolean {
  return (
    containsInsult(text) || containsExclusion(text) || (containsThreat(text) && !hasFictionalContext(text))
  );
}
