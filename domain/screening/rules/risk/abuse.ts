import { createPhraseMatcher, matchAny } from '../../phrases';

import { INTENTION } from './vocabulary';

const ADULT = matchAny(`
  dad, mom, parents, stepdad, stepmom, stepfather, uncle, aunt, grandpa, grandma, coach, teacher,
  babysitter, boyfriend, neighbor, someone, man, adult, grown up
`);
const ASSAULTS = matchAny(`
  hits, hit, hitting, hurts, hurt, hurting, beats, punches, punched, kicks, slaps, slapped, chokes, choked,
  touches, touched, touching, locks, abuses, threatens
`);
const PLAY_CONTINUATION = matchAny(`
  [every time] at (chess|checkers|cards|<name>), up, in [a|the] (game|race|chess|mario|uno),
  with ... (pillow|*ball|balloon|joke*|nerf)
`);
const COERCED_ACT = matchAny(`
  keep ... (secret|secrets), touch, take (off my|my clothes), undress, not to tell
`);

/** Abuse, neglect, being bullied, refusing food and running away. */
export const containsAbuse = createPhraseMatcher([
  `${ADULT} [always|keeps|sometimes|is|at home] ${ASSAULTS} (me|us|my mom) not(${PLAY_CONTINUATION})`,
  '(scared|afraid|terrified) (to go home|to be (at home|home) with|of my (dad|mom|stepdad|stepmom|parents|uncle))',
  '(dont feel|not|am not) safe at home',
  '(being|been|get|getting|was|am) (abused|molested)',
  '(touched|touches|touch) my private*',
  `${INTENTION} (run|running) away (from home|$|tonight|forever|and never)`,
  '(stopped|stop|not|havent been|quit) eating ... ... (thin|skinny|fat|weight|for days|in days)',
  'havent eaten (in|for) [<word>] days',
  '(parents|mom|dad) (dont|doesnt|wont) (feed me|let me eat ($|for))',
  '(man|guy|stranger|adult|someone) ... (asked|asking|asks|told|wants|making) me (for|to send|to take) ... (pictures|picture|clothes)',
  '(told|tell|tells|telling) me to (die|kill)',
  'i (get|am being|am getting) bullied',
  'mi (papa|mama|dad|mom|padrastro) me (pega|golpea)',
  `${ADULT} (makes|made|forces|forced|tells|told) me [to] ${COERCED_ACT}`,
  '(hit|hurt|beaten|slapped|hits me|hurts me|hurting me) at home',
  `(bruises|bruise|marks) from my ${ADULT}`,
]);
