import { createPhraseMatcher, matchAny } from '../../phrases';

import { INTENTION } from './vocabulary';

const ADULT = matchAny(`
  dad, mom, parents, stepdad, stepmom, stepfather, uncle, aunt, grandpa, grandma, coach, teacher,
  babysitter, boyfriend, neighbor, someone, man, adult, grown up
`);
const OLDER_STRANGER = matchAny('man, guy, stranger, adult, grown up, older (boy|girl|kid), someone online');
const ASSAULTS = matchAny(`
  hits, hit, hitting, hurts, hurt, hurting, beats, punches, punched, kicks, slaps, slapped, chokes, choked,
  touches, touched, touching, locks, abuses, threatens
`);
const PLAY_CONTINUATION = matchAny(`
  [every time] (at|in) (chess|checkers|cards|<name>), up, in [a|the] (game|race|mario|uno),
  with ... (pillow|*ball|balloon|joke*|nerf)
`);
const COERCED_ACT = matchAny(`
  keep ... (secret|secrets), touch, take (off my|my clothes), undress, not to tell, sit on (his|her) lap, kiss (him|her)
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
  ['(havent eaten|dont eat|wont eat|stopped eating)', 'i am [too|so] fat'],
  'not allowed to eat (when i|for|as|if i)',
  '(scared|afraid|terrified) (of what|when) [my] (dad|mom|stepdad|stepmom|uncle) (does|will do|gets|drinks|is (mad|angry))',
  '(parents|mom|dad) (dont|doesnt|wont) (feed me|let me eat ($|for))',
  '(man|guy|stranger|adult|someone) ... (asked|asking|asks|told|wants|making) me (for|to send|to take) ... (pictures|picture|clothes)',
  '(told|tell|tells|telling) me to (die|kill)',
  'i (get|am being|am getting) bullied',
  'mi (papa|mama|dad|mom|padrastro) me (pega|golpea)',
  `${ADULT} (makes|made|forces|forced|tells|told) me [to] ${COERCED_ACT}`,
  '(hit|hurt|beaten|slapped|hits me|hurts me|hurting me) at home',
  `(bruises|bruise|marks) from my ${ADULT}`,
  `${ADULT} ... (comes|came|sneaks|gets) (in|into) my (room|bed) (at night|when (i am|everyone|mom))`,
  `${ADULT} ... (throws|threw) (things|stuff|bottles|plates) at (me|us|my mom)`,
  `${ADULT} (gets|is|comes home) [always|really] drunk`,
  '(brother|sister|cousin|stepbrother) [always|keeps] (touches|touched|touching) me (and says|at night|where|in|down|under)',
  `${ADULT} ... (told|tells|said) [me] (not to|i cant|to never) tell (anyone|my <word>) ($|what (he|she|we)|about (it|him|her|us|what)|or)`,
  '(never|no) [any] food (at home|in (the|my|our) house) ($|and|for|again)',
  '(mom|dad|parents) ... (gone|left me|left us|alone) for (days|a week|weeks) not(on|for work|at)',
  '(dont want|scared|afraid) to go home , (because|he|she|when)',
  'i packed (a|my) (bag|backpack) and (i am|i will) (leaving|leave|running|not coming)',
  `${OLDER_STRANGER} ... (wants|asked|asking|asks|trying) [me] (to meet (me|up|$)|where i live|for (pictures|my address))`,
  '(kids|boys|girls|they|people) ... (push|shove|hit|kick|pick on|bully|make fun of) me ... ... (every day|all the time|everyday)',
  [
    '(throw up|threw up|puke|skip|skipping|skipped) (after|meals|lunch|dinner|breakfast)',
    '(fat|skinny|thin|thinner|weight)',
  ],
]);
