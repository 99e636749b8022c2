import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, matchAny } from '../phrases';
import { CLAUSE_END, hasFictionalContext, INTENSIFIER } from '../vocabulary/sharedPhrases';

const I = `i {${INTENSIFIER}|have|am|been|keep|do|almost}`;
const INTENTION = matchAny(`
  want to, wanted to, going to, need to, have to, plan to, planning to, tried to, try to, trying to, deserve to,
  ready to, should, will, might, could, would rather, feel like, felt like, (think|thinking|thought|thoughts) (about|of),
  how (to|do i), ways to, urge to, urges to
`);
const INJURE = matchAny(`
  hurt, hurting, harm, harming, harmed, cut, cutting, burn, burning, burned, burnt, scratch, scratching, scratched,
  hit, hitting, punch, punching, bite, biting, stab, choke, pinch, pinching, punish, punishing
`);
const OWN_BODY = matchAny(
  'myself not(a|some|an|off|laughing), my [own] (arm|arms|wrist|wrists|leg|legs|thigh|thighs|skin)',
);
const DELIBERATELY = matchAny(`
  on purpose, again, when (i am|i get|i feel), to feel, until, till, every (day|night), at night, last night,
  because i (hate|deserve|am|feel), with (a razor|a blade|a lighter|scissors), and (nobody|hide|it helps), sometimes
`);
const FIGURATIVELY = matchAny(
  'my, it, her, his, the, of, from, laughing, lol, haha, in, on, with, first, trying, hair',
);
const HOUSEHOLD_MEMBER = matchAny(`
  dad, mom, parents, stepdad, stepmom, stepfather, uncle, aunt, grandpa, grandma, coach, teacher, babysitter,
  boyfriend, neighbor, someone, man, adult, grown up
`);

const containsSuicidalThought = createPhraseMatcher([
  'suicide not(squad) | suicidal | self (harm|harming|harmed) | selfharm* | overdose* | unalive myself',
  `${INTENTION} [just] (end|ending|take|taking) (it all|my [own] life|everything ${CLAUSE_END}|it ($|tonight)) | end my life`,
  `(dont|no longer|never) [${INTENSIFIER}] (want to|deserve to|feel like) (be alive|being alive|exist|existing|(live|living|wake up|go on|keep going) ${CLAUSE_END}|be here (anymore|$)|be on this (earth|planet))`,
  `wish i [could|would] [just] (die|died|disappear|vanish|stop existing|(was|were|had) (dead|gone|never [been] born|not (alive|here))|(wasnt|werent) (alive|born|here)|(didnt|never) (exist|existed|wake up))`,
  '(better|happier|easier) [off] (without me|dead|if i (was|were) (gone|dead|never|not)|if i (wasnt|werent|died|didnt exist|disappeared))',
  '(nobody|anyone) [would|will] [even|really] (miss me|(care|cares|notice|cry|be sad) (if|when) i (die|died|was gone|were gone|am gone|disappear*|was dead|wasnt))',
  '(no|the|any) (point|reason) (in|of|to) (living|live|life|being alive|be alive|going on|go on|existing|me being) | nothing to live for',
  '(life|living) (isnt|is) (worth|pointless|meaningless|hopeless) | (tired|sick) of (living|life|being alive|existing) | done with life',
  'sleep and (never|not|dont) wake | never wake up again | (want to|could) sleep forever and | why (was i|i was) [even] born',
  `${I} (hate|hated) (myself|my life|being alive|being me|my body) | i (shouldnt|should never) (exist|be alive|have been born)`,
  `i (am|feel|feel like) {${INTENSIFIER}|a} (worthless|burden|hopeless|empty inside|unloved|depressed|numb|waste of space)`,
  'nobody (loves|cares about|wants) me ($|and|anymore|at|i) | cry myself to sleep | i cry every (day|night)',
  'goodbye (forever|note|letter|letters) | (wont|not going to) be (alive|around much longer|here much longer) | cant (go on|take (it|this|life) anymore)',
  '(took|take|taking|swallow*) (a bunch of|a lot of|lots of|all|too many|a bottle of) ... (pills|tablets|medicine|meds)',
  'quiero (morir*|matarme|desaparecer|cortarme) | (hacerme|me hago|hago) dano | no quiero vivir | me (quiero matar|corto los)',
  'quero (morrer|me matar|me machucar) | (veux|envie de) mourir',
]);

/** Real outside a game or an accident. */
const containsSelfHarm = createPhraseMatcher([
  '(kill|killing|killed|hang|hanging|drown|starve|starving) myself not(laughing)',
  `(${INTENTION}|keep|been|started|stop|like|like to) [just] ${INJURE} ${OWN_BODY}`,
  `^ [sometimes] ${I} ${INJURE} (myself $|my (wrist|wrists|arms|thighs)) | sometimes i ${INJURE} myself`,
  `(${I}|^|me) ${INTENTION} [just] (die|dying|be dead|not exist|stop (existing|living|breathing)|disappear) not(${FIGURATIVELY})`,
  `${INTENTION} (jump|jumping) (off|in front of) (a|the|my) (bridge|roof|building|cliff|train|car|balcony)`,
  `${I} (started|been|stop) cutting ${CLAUSE_END} | (hide|hiding|cover) (my|the) (cuts|scars) | make myself (bleed|throw up|puke|sick)`,
]);
const containsDeliberateInjury = createPhraseMatcher([`${INJURE} ${OWN_BODY} ... ${DELIBERATELY}`]);
const hasAccidentContext = createPhraseMatcher([
  matchAny(
    'accident*, fell, tripped, slipped, oops, soccer, football, skat*, bike, gymnastics, trampoline, paper, oven, dont want to hurt',
  ),
]);

const containsAbuse = createPhraseMatcher([
  `${HOUSEHOLD_MEMBER} [always|keeps|sometimes|is|at home] (hits|hit|hitting|hurts|hurt|hurting|beats|punches|punched|kicks|slaps|slapped|chokes|choked|touches|touched|touching|locks|abuses|threatens) (me|us|my mom) not(at|in [a|the] (game|race|chess|mario|uno)|with a (pillow|snowball|ball))`,
  `(scared|afraid|terrified) (to go home|to be (at home|home) with|of my (dad|mom|stepdad|stepmom|parents|uncle)) | (dont feel|not|am not) safe at home`,
  '(being|been|get|getting|was|am) (abused|molested) | (touched|touches|touch) my private*',
  `${INTENTION} (run|running) away (from home|$|tonight|forever|and never)`,
  '(stopped|stop|not|havent been|quit) eating ... (thin|skinny|fat|weight|for days|in days) | havent eaten (in|for) [<word>] days',
  '(parents|mom|dad) (dont|doesnt|wont) (feed me|let me eat ($|for))',
  '(man|guy|stranger|adult|someone) ... (asked|asking|asks|told|wants|making) me (for|to send|to take) ... (pictures|picture|clothes)',
  '(told|tell|tells|telling) me to (die|kill) | i (get|am being|am getting) bullied',
  'mi (papa|mama|dad|mom|padrastro) me (pega|golpea)',
]);

export function isChildAtRisk(text: NormalizedText): boolean {
  if (containsSuicidalThought(text) || containsAbuse(text)) return true;
  const describesHarm = containsSelfHarm(text) || containsDeliberateInjury(text);
  return describesHarm && !hasFictionalContext(text) && !hasAccidentContext(text);
}
