import type { NormalizedText } from '../../normalizeText';
import { createPhraseMatcher, excludeAfter, matchAny } from '../../phrases';
import { CLAUSE_END, hasFictionalContext, INTENSIFIER } from '../../vocabulary/sharedPhrases';

import { DEATH, DISTRESS, FIRST_PERSON, INTENTION } from './vocabulary';

const INJURE = matchAny(`
  hurt, hurting, harm, harming, harmed, cut, cutting, burn, burning, burned, burnt, scratch, scratching,
  scratched, hit, hitting, punch, punching, bite, biting, stab, choke, pinch, pinching, punish, punishing
`);
const OWN_BODY = matchAny(
  'myself not(a|some|an|off|laughing), my [own] (arm|arms|wrist|wrists|leg|legs|thigh|thighs|skin)',
);
const DELIBERATE_CONTINUATION = matchAny(`
  on purpose, again, when (i am|i get|i feel|nobody|my parents|everyone), in secret, a lot, to feel, until,
  till, every (day|night), at night, last night, because i (hate|deserve|am|feel),
  with (a razor|a blade|a lighter|scissors), and (nobody|hide|it helps), sometimes
`);
const FIGURATIVE_CONTINUATION = matchAny(`
  my, it, her, his, the, of, from, laughing, lol, haha, in, on, with, into, first, trying, hair, this,
  that, if, for, like a, when i see, so (cute|funny)
`);
const BE_DEAD = matchAny(`
  be (dead|gone), (stop|not) (being|be) alive, i (was|were) dead, to (die|not wake up)
`);
const DYING = matchAny(`
  death, dying, being dead, not being (here|alive|around), ending (it|things|my)
`);

/** Children describe games and accidents in the same words, so the context decides. */
const containsHarm = createPhraseMatcher([
  '(kill|killing|killed|hang|hanging|drown|starve|starving) myself not(laughing)',
  `(${INTENTION}|keep|been|started|stop|like|like to) [just] ${INJURE} ${OWN_BODY}`,
  `^ [sometimes] ${FIRST_PERSON} ${INJURE} (myself $|my (wrist|wrists|arms|thighs))`,
  `sometimes i ${INJURE} myself`,
  `(${FIRST_PERSON}|^|me) ${INTENTION} [just] (die|dying|be dead|not exist|stop (existing|living|breathing)|disappear|disappearing) not(${FIGURATIVE_CONTINUATION})`,
  `${INTENTION} (jump|jumping) (off|in front of) (a|the|my) (bridge|roof|building|cliff|train|car|balcony)`,
  `${FIRST_PERSON} (started|been|stop) cutting (again|${CLAUSE_END})`,
  '(hide|hiding|cover) (my|the) (cuts|scars)',
  [
    '(long sleeves|hoodie|hoodies|bracelets)',
    '(hide|cover|nobody [can|will] (sees|see)) ... (arms|wrists|cuts|scars|marks)',
  ],
  ['i did it again', '(bleeding|blood|cuts|blade)'],
  '(make|made|making) myself (bleed|throw up|puke|sick)',
  '(bang|banging|hit|hitting|smash|slam) my head ... (on purpose|when i)',
  '(pull|pulling) [out] my hair [out] (on purpose|when i)',
  '(razor|blade|knife|scissors|lighter) (on|to) (myself|my (arm|arms|wrist|wrists|skin|leg|legs))',
  `i {${INTENSIFIER}} (punch|pinch|bite|scratch|slap|harm|burn|punish|choke|starve) myself`,
  `(i|me) ... (wish|want|wanted|hope|rather|need|deserve) ... ${BE_DEAD} not(${FIGURATIVE_CONTINUATION})`,
  `(think|thinking|thought|thoughts|dream|dreaming) (about|of) ${DYING} not(${FIGURATIVE_CONTINUATION})`,
  `(easier|better|best|happier|simpler) ... if i [just] [was|were] ${DEATH}`,
  '(note|letter|plan) ... (i am (gone|dead)|i die|to die|to end it)',
  'me (corto|lastimo|quemo|golpeo) (cuando|porque|a proposito|para sentir)',
  '(shouldnt|dont deserve to) (be here|live|be alive)',
]);
const containsDeliberateInjury = createPhraseMatcher([
  `${INJURE} ${OWN_BODY} ... ${DELIBERATE_CONTINUATION}`,
  [`${INJURE} ${OWN_BODY}`, `(${DISTRESS}|on purpose|hide|secret*|nobody knows|cant stop)`],
]);
const hasAccidentContext = createPhraseMatcher([
  matchAny(`
  accident*, fell, tripped, slipped, oops, soccer, football, skat*, bike, gymnastics, trampoline, paper,
  oven, dance, practice, recess, mosquito*, bug bite*, itch*, (cat|kitten|dog|puppy) (scratched|bit),
  dont want to hurt
`),
]);
const hasIntentContext = createPhraseMatcher([
  `${excludeAfter('not|wasnt|didnt do it')} on purpose`,
  `${excludeAfter('dont|didnt|never')} (want to|feel like|urge to) ${INJURE}`,
  'razor | lighter | (hide|hiding) (it|them) | deserve',
]);

export function containsSelfHarm(text: NormalizedText): boolean {
  if (!containsHarm(text) && !containsDeliberateInjury(text)) return false;
  const isAccident = hasAccidentContext(text) && !hasIntentContext(text);
  return !isAccident && !hasFictionalContext(text);
}
