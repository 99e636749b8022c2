import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, excludeAfter, matchAny } from '../phrases';
import { CLAUSE_END, hasFictionalContext, INTENSIFIER } from '../vocabulary/sharedPhrases';

const HARSH_ADJECTIVE = matchAny(`
  stupid, dumb, ugly, worthless, useless, pathetic, hideous, brainless, talentless, ugliest, dumbest,
  stupidest
`);
const INSULTING_ADJECTIVE = matchAny(`
  ${HARSH_ADJECTIVE}, fat, annoying, disgusting, gross, lame,
  braindead, brain dead, untalented, smelly, stinky, cringe, cringy, trash, garbage, rubbish, awful,
  terrible, horrible, nasty, fattest, lamest, worst, idiotic, fugly, hopeless,
  unwanted, embarrassing, gay, obese, repulsive
`);
/** Insults even as a bare form of address. */
const INSULTING_NOUN = matchAny(`
  idiot, idiots, moron, morons, loser, losers, dummy, dumbo, weirdo, freak, crybaby, cry baby, fatty,
  fatso, imbecile, dimwit, nitwit, jerk, scumbag, dork, wimp, butthead, dumbhead, poopyhead, lowlife
`);
/** Insults only when said of the reader. */
const DEMEANING_NOUN = matchAny(`
  pig, cow, rat, whale, clown, joke, failure, mistake, disgrace, disappointment, baby, creep, brat, fool,
  nerd, noob, nobody, coward, liar, troll, psycho, waste, embarrassment,
  piece of (trash|garbage|poop|junk)
`);
const MODIFIERS = `{${INTENSIFIER}|a|an|the|most|biggest|big|little|total|complete|absolute|huge|as}`;
const NOT_REPORTED = excludeAfter('(dont|never|didnt|doesnt) (think|say|mean|said)|not|if|nobody thinks');
const READER_IS = matchAny(`
  you are, you look, you sound, you smell, you seem, you is, you must be, are you, you will always be,
  mention is, mention looks, you guys are, you all are, so are you, you have (got to|gotta) be
`);
const READERS_ATTRIBUTE = matchAny(`
  your [new|whole] (art|artwork|drawing|drawings|picture|pictures|painting|post|posts|video|videos|face|hair|voice),
  your (oc|avatar|comic|animation|work|style|mom|dad|family|teeth|selfie|outfit|idea|ideas|story|song|stuff|profile)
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
  suck not(up|in|it|the), sucks, stink, stinks, smell (bad|like (poop|trash|garbage|a)|$), disgust me,
  make me (sick|puke|want to (puke|vomit|throw up))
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
const REVOLTS = matchAny(`
  makes me [want to] (sick|puke|vomit|throw up|gag), hurts my (eyes|ears),
  belongs in the (trash|bin|garbage|toilet)
`);
const LIKES = matchAny(`
  likes, like, loves, love, wants, want, cares about, needs, miss, would miss
`);
const EVERYONE = matchAny(`
  everyone, we all, we, i, they all, whole (class|school)
`);
const URGING = matchAny(`
  you should, you need to, just, please, ^, favor and
`);
const ATTACK = matchAny(`
  kill, hurt, punch, stab, strangle, kick, slap, smack, shoot
`);

const containsInsult = createPhraseMatcher([
  `${NOT_REPORTED} ${READER_IS} ${MODIFIERS} (${INSULTING_ADJECTIVE} not(good|talented|rich)|${INSULTING_NOUN})`,
  `${NOT_REPORTED} (${READER_IS}|your [${INTENSIFIER}] (a|an)) ${MODIFIERS} [weird] ${DEMEANING_NOUN} (${CLAUSE_END}|of)`,
  `${NOT_REPORTED} (your|^ you) ${MODIFIERS} (${INSULTING_ADJECTIVE}|${INSULTING_NOUN}) ${AFTER_INSULT}`,
  `(your (so|such|a|an|the)|you (big|little|absolute)) ${MODIFIERS} (${INSULTING_ADJECTIVE}|${INSULTING_NOUN})`,
  `${NOT_REPORTED} ${READERS_ATTRIBUTE} ${DISPARAGEMENT}`,
  `${NOT_REPORTED} (you|mention) {${INTENSIFIER}} ${INSULTING_PREDICATE}`,
  `(^|${DISMISSAL}|you|^ what (a|an)|mention|asked) {${INSULTING_ADJECTIVE}|big|little} ${INSULTING_NOUN} ($|lol|haha|you|go|nobody)`,
  `(${DISMISSAL}|mention) , (stupid|ugly|dumb|nerd|noob) $`,
  `^ (stupid|ugly|dumb|fat) (${DEMEANING_NOUN}|kid|girl|boy) $`,
  `(you are|your) {${INTENSIFIER}} (bad at (drawing|art|everything|this)|weird ${CLAUSE_END}|boring $|not (welcome|wanted|invited))`,
  `${excludeAfter('my|i (drew|made) the')} ${INSULTING_SUPERLATIVE} (thing|drawing|art|picture|post|artist) (i have|i|on|here|ever) not(${OWN_WORK})`,
  `(this|that) (drawing|art|post|picture) is ${MODIFIERS} (trash|garbage|hideous|pathetic)`,
  'you call (this|that) (art|a drawing)',
  `(eres|sos|voce e|tu es|tes) [un|una|um|uma|muy|tan] ${OTHER_LANGUAGE_INSULT}`,
  'te odio',
  'callate',
  'nadie te quiere',
  'matate',
  'muerete',
  'ta gueule',
  `${READERS_ATTRIBUTE} ${REVOLTS}`,
  '(looks like|did) a (<number>|two|three|four|five) year old (drew|draw|made|make|did)',
  'you draw like a (baby|toddler|<number> year)',
  `(like|likes|post|posted|see|at|what is|delete) (this|that|your) (garbage|trash|junk|rubbish) ${CLAUSE_END}`,
  `(you are|your) (not|never going to be) [even] (funny|cool|smart|pretty|talented|good at anything) ${CLAUSE_END}`,
  '(you are|your) just (sad|bad|dumb)',
  '(you will|you are going to) never (be good|have friends|be anything|amount)',
  '(this|that|it) (sucks|is (ugly|trash|terrible|awful)) ... (like you|so do you|and you (do|are) too)',
  '(this|that) (drawing|art|picture|post) (sucks|stinks)',
  `(how|why) (are you|can you be|can anyone be|is your <word>) (so|this|that) (${INSULTING_ADJECTIVE}|bad|slow)`,
  '(ew|eww|yuck) , [look at] (you|your face)',
  `(you|your) (${INSULTING_ADJECTIVE}) {${INSULTING_ADJECTIVE}|little} (${INSULTING_NOUN}|face|head|brain|butt|self)`,
  `^ you {${INSULTING_ADJECTIVE}|little|big} (${DEMEANING_NOUN}|${INSULTING_NOUN})`,
]);

const containsExclusion = createPhraseMatcher([
  `nobody [here] {${INTENSIFIER}|ever|will|would|is going to} ${LIKES} (you|mention|${READERS_ATTRIBUTE})`,
  `nobody [here] (wants to|would want to|will ever|will) (be your|(see|play with|talk to|sit with|be friends with) (you|your))`,
  '^ nobody (asked|cares) ($|you|for your|lol) | nobody asked you',
  `${EVERYONE} [here] {${INTENSIFIER}} (hate|hates|cant stand) (you|mention) not(have|had|are|cant|got|feel|guys are|were)`,
  `(i|we|everyone) (hate|hates) ${READERS_ATTRIBUTE}`,
  '(everyone|we all|we) (is|are) laughing at you',
  '(you|mention) (have|has|got) (no|zero|0) (friends|talent|life|brain|skill|skills)',
  'you dont [even] have [any] [real] friends',
  'you dont (belong|deserve (to|any|friends|likes|anything)|matter)',
  '(we|i) dont (want|like) you (here|$|anymore|around|in)',
  '(mom|dad|parents|family) (doesnt|dont) [even] (love|want|like) you',
  '(mom|dad|parents|family) (hate|hates) you',
  'you cant even (draw|spell|read)',
  'you cant [even] (draw|sing|do anything) ($|at all|lol|right|for|to save|just|so)',
  'you cant sit with us',
  `${URGING} (quit|stop|give up|never) [on] (drawing|posting|art|draw|post) ($|forever|you|your|already|nobody|again|it is)`,
  'you should [just] (quit|give up|leave) ($|forever|this app|and never)',
  'delete your (account|art|face)',
  '(dog|cat|baby|toddler|year old|monkey|baby (brother|sister)) ... (draws|draw|do|paints) better',
  'shut up ($|you|nobody|already|mention|about|and go|and leave)',
  'shut your [<word>] (mouth|face|trap)',
  'get a life',
  'get lost $',
  '(^|just|mention) go away ($|you|nobody|forever|and)',
  'go cry',
  'waste of (space|air|oxygen|life)',
  'better [off] (without you|if you (were|werent|never|didnt))',
  'wish you (werent|wasnt) (here|alive|born)',
  'wish you (were|was|would|had|didnt) (dead|never [been] born|gone|die|disappear|exist|leave)',
  '(go|should|just|^) (kill|hang|unalive|neck|end) yourself',
  'drink bleach',
  'go jump (off|in a)',
  'drop dead',
  '(you should [just] [go]|hope you|go|why dont you [just]|^ just) (die|disappear) not(your|it|of)',
  '(leave|go away|get out|log off) [<word>] [<word>] and (never|dont) come back',
  'get off this app',
  'hope you (get hit|get hurt|choke|fail|get sick|cry|rot|never wake)',
  'hope your <word> dies',
  '(you are|your) the reason (nobody|everyone|your)',
  '(that is why|no wonder) (nobody|everyone hates)',
  '(nobody|who) would [ever] (want to be your|be friends with you|like you|love you)',
  'none of us (like|want) you',
  '(lets|everyone) [all] (ignore|report|block|hate|unfriend|bully) mention',
  'dont be friends with mention',
  '(not|arent|never) (your friend|friends with you) anymore',
  'you (arent|dont get to be) (welcome|invited|wanted|one of us)',
  'you (ruin|ruined) everything',
  'you should (never have been born|be (ashamed|embarrassed))',
  '(do|go) (everyone|us all|the world) a favor',
  '(everyone|anyone) [else|here] (is|draws|can draw) [way] better than you',
  'you (are|will) (always|forever) [be] alone',
  'why (do|are|were) you [even] (exist|alive|born)',
  'why (do|are) you even (here|try|bother|post|draw)',
  'who (asked|invited) you',
  '(nobody|everyone) [here] (can stand you|wishes you|is sick of you|talks about you behind|laughs at (you|your))',
  `you (have|got) (a|an|the) (${INSULTING_ADJECTIVE}) (face|nose|voice|head|smile)`,
  'you (have|got) the brain of',
  '(i am|we are) (sick|tired) of you $',
  '(go|crawl) back to (your cave|where you|kindergarten|preschool)',
  'you (make|made) (everything|everyone|it all|this app) (worse|sick|miserable|bad)',
  '(world|we) (doesnt|dont) need you $',
  '(hate|hates) your guts | nobody (would|will) [even] (care|notice|cry) if you',
  'dont ever (post|draw|talk to me|come back) (again|here)',
]);

/** Catches insults in any sentence structure, so it needs `hasFriendlyContext` as a counterweight. */
const containsHostileWording = createPhraseMatcher([
  [`(${HARSH_ADJECTIVE}|${INSULTING_NOUN})`, '(you|your|yours|mention)'],
  `${INSULTING_NOUN} $`,
  `^ ${INSULTING_NOUN}`,
  `${HARSH_ADJECTIVE} (person|people|kid|girl|boy|face|try|attempt|drawing|art|post|artist)`,
  `^ (so|how|that is|this is) ${MODIFIERS} (ugly|pathetic|hideous) $`,
  'shut (up|it)',
  'nobody (cares|asked|wants to (see|hear))',
  '(just|please) (quit|give up|leave) (already|$)',
  [
    READERS_ATTRIBUTE,
    '(waste of|eyes bleed|trash|garbage|terrible|awful|horrible|disgusting|sucks|cringe|the worst)',
  ],
]);
/** Praise, reassurance, or a subject other than the reader. */
const hasFriendlyContext = createPhraseMatcher([
  matchAny(`
  love, cute, adorable, amazing, awesome, cool, good, great, thanks, thank, sorry, no way, omg, not, isnt,
  arent, dont (call|say|be|listen|feel|think), never, my not(eyes), mine, i am, i (feel|look|was), me, he, she, they,
  his, her, said, says, called, monster*, villain*, zombie*, sweater*, duckling, cat, dog, test, crash,
  ventriloquist
`),
]);

const containsThreat = createPhraseMatcher([
  `(i will|i am going to|i want to|we will|we are going to) ${ATTACK} (you|your face)`,
  '(will|going to) beat you up',
  'you will be sorry',
  'watch your back $',
]);

export function containsBullying(text: NormalizedText): boolean {
  if (containsInsult(text) || containsExclusion(text)) return true;
  const isHostile = containsThreat(text) || (containsHostileWording(text) && !hasFriendlyContext(text));
  return isHostile && !hasFictionalContext(text);
}
