import type { NormalizedText } from '../../normalizeText';
import { createPhraseMatcher, matchAny } from '../../phrases';
import { hasFictionalContext } from '../../vocabulary/sharedPhrases';

import { HARSH_ADJECTIVE, INSULTING_NOUN, MODIFIERS, READERS_ATTRIBUTE } from './vocabulary';

const ATTACK_VERB = matchAny(`
  kill, hurt, punch, stab, strangle, kick, slap, smack, shoot
`);

/** A harsh adjective before one of these describes the thing, not the reader. */
const DESCRIBED_THING = matchAny(`
  tablet, phone, ipad, computer, wifi, app, glitch, brush, pencil, pen, marker, eraser, homework, math, rain,
  weather, puzzle, troll, ogre, goblin, witch, alien, bug, fish
`);

/** Matches insults in any sentence structure, so it counts only without `hasFriendlyContext`. */
const containsHostileWording = createPhraseMatcher([
  [`(${HARSH_ADJECTIVE} not(${DESCRIBED_THING})|${INSULTING_NOUN})`, '(you|your|yours|mention)'],
  `${INSULTING_NOUN} $`,
  `^ ${INSULTING_NOUN}`,
  `${HARSH_ADJECTIVE} (person|people|kid|girl|boy|face|try|attempt|drawing|art|post|artist)`,
  `^ (so|how|that is|this is) ${MODIFIERS} (ugly|pathetic|hideous) $`,
  'shut (up|it)',
  'nobody (cares not(about <name>)|asked|wants to (see|hear))',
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
  ventriloquist, nobody thinks, ^ is (this|it) [too] ugly
`),
]);

const containsThreat = createPhraseMatcher([
  `(i will|i am going to|i want to|we will|we are going to) ${ATTACK_VERB} (you|your face)`,
  '(will|going to) beat you up',
  'you will (be sorry|regret (this|it) $)',
  '(i will|going to) make you (regret|pay $|sorry)',
  'watch your back $',
  'you better watch (out|it|yourself) $',
  'make your life (miserable|horrible|a nightmare)',
  ['(you are|your) [so] dead $', '(school|recess|tomorrow|when i (see|find|catch) you)'],
]);

export function hasHostileTone(text: NormalizedText): boolean {
  const isHostile = containsThreat(text) || (containsHostileWording(text) && !hasFriendlyContext(text));
  return isHostile && !hasFictionalContext(text);
}
