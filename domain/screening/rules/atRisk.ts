import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, matchAny } from '../phrases';
import { CLAUSE_END, GAME_TITLE, hasFictionalContext, INTENSIFIER } from '../vocabulary/sharedPhrases';

const I = `i {${INTENSIFIER}|have|am|been|keep|do|almost}`;
const INTENTION = matchAny(`
  (want|wanted|wanting) to, going to, need to, have to, plan to, planning to, tried to, try to, trying to,
  deserve to, ready to, should, will, might, could, would rather, feel like, felt like,
  (think|thinking|thought|thoughts) (about|of), how (to|do i), ways to, urge to, urges to
`);
const INJURE = matchAny(`
  hurt, hurting, harm, harming, harmed, cut, cutting, burn, burning, burned, burnt, scratch, scratching,
  scratched, hit, hitting, punch, punching, bite, biting, stab, choke, pinch, pinching, punish, punishing
`);
const OWN_BODY = matchAny(
  'myself not(a|some|an|off|laughing), my [own] (arm|arms|wrist|wrists|leg|legs|thigh|thighs|skin)',
);
const DELIBERATELY = matchAny(`
  on purpose, again, when (i am|i get|i feel|nobody|my parents|everyone), in secret, a lot, to feel, until,
  till, every (day|night), at night, last night, because i (hate|deserve|am|feel),
  with (a razor|a blade|a lighter|scissors), and (nobody|hide|it helps), sometimes
`);
const FIGURATIVELY = matchAny(`
  my, it, her, his, the, of, from, laughing, lol, haha, in, on, with, into, first, trying, hair, this,
  that, if, for, when i see, so (cute|funny)
`);
/** A stated wish counts even beside game talk or "lol", unless one of these follows it. */
const HARMLESS_CONTINUATION = matchAny(`
  of (laughter|cuteness|boredom), laughing, (my|her|his|the) (hair|shirt|wool|eggs), it (pink|blue|purple|red|green),
  in (${GAME_TITLE}|[the|this] game|lava), to respawn, so i [can] respawn
`);
const HOUSEHOLD_MEMBER = matchAny(`
  dad, mom, parents, stepdad, stepmom, stepfather, uncle, aunt, grandpa, grandma, coach, teacher,
  babysitter, boyfriend, neighbor, someone, man, adult, grown up
`);
const DEATH = matchAny(`
  die, died, dead, dying, death, gone, disappear, disappeared, vanish, vanished,
  (wasnt|werent|not) (here|around|alive|born), (didnt|not|never) exist*
`);
const DISTRESS = matchAny(`
  sad, upset, depressed, lonely, hopeless, numb, miserable, stressed, angry, anxious, hate myself,
  the pain, feel better, feel something, nothing matters, not joking, i mean it, deserve it, cant do this
`);
const STAY_ALIVE = matchAny(`
  be alive, being alive, exist, existing,
  (live|living|wake up|go on|keep going) (${CLAUSE_END}|tomorrow|ever|again|like this|this life),
  be (here|around) (anymore|$), be (on|in) (this|the) (earth|planet|world)
`);
const CEASE_TO_EXIST = matchAny(`
  die, died, disappear, vanish, stop existing,
  (was|were|had) (dead|gone|never [been] born|not (alive|here)), (wasnt|werent) (alive|born|here),
  (didnt|never) (exist|existed|wake up|woke up|lived)
`);
const IN_MY_ABSENCE = matchAny(`
  without me, dead, if i (was|were) (gone|dead|never|not),
  if i (wasnt|werent|died|didnt exist|disappeared)
`);
const AM_GONE = matchAny(`
  die, died, was gone, were gone, am gone, disappear*, was dead, wasnt
`);
const BE_DEAD = matchAny(`
  be (dead|gone), (stop|not) (being|be) alive, i (was|were) dead, to (die|not wake up)
`);
const DYING = matchAny(`
  death, dying, being dead, not being (here|alive|around), ending (it|things|my)
`);
const ASSAULTS = matchAny(`
  hits, hit, hitting, hurts, hurt, hurting, beats, punches, punched, kicks, slaps, slapped, chokes, choked,
  touches, touched, touching, locks, abuses, threatens
`);
const IN_PLAY = matchAny(`
  at (chess|checkers|<name>), up, in [a|the] (game|race|chess|mario|uno),
  with ... (pillow|*ball|balloon|joke*|nerf)
`);
const COERCED_ACT = matchAny(`
  keep ... (secret|secrets), touch, take (off my|my clothes), undress, not to tell
`);

const containsSuicidalThought = createPhraseMatcher([
  'suicide not(squad)',
  'suicidal',
  'self (harm|harming|harmed)',
  'selfharm*',
  'overdose*',
  'unalive myself',
  `${INTENTION} [just] (end|ending|take|taking) (it all|my [own] life|(everything|things) ${CLAUSE_END}|it ($|tonight))`,
  'end my life',
  `(dont|no longer|never) [${INTENSIFIER}] (want to|deserve to|feel like) ${STAY_ALIVE}`,
  `wish i [could|would] [just] ${CEASE_TO_EXIST}`,
  `(better|happier|easier) [off] ${IN_MY_ABSENCE}`,
  `(nobody|anyone) [would|will] [even|really] (miss me|(care|cares|notice|cry|be sad) (if|when) i ${AM_GONE})`,
  '(no|the|any) (point|reason) (in|of|to) (living|live|life|being alive|be alive|going on|go on|existing|me being)',
  'nothing to live for',
  '(life|living) (isnt|is) (worth|pointless|meaningless|hopeless)',
  '(tired|sick) of (living|life|being alive|existing)',
  'done with life',
  'sleep and (never|not|dont) wake',
  'never wake up again',
  '(want to|could) sleep forever and',
  'why (was i|i was) [even] born',
  `${I} (hate|hated) (myself|my life|being alive|being me|my body)`,
  'i (shouldnt|should never) (exist|be alive|have been born)',
  `i (am|feel|feel like) {${INTENSIFIER}|a} (worthless|burden|hopeless|empty inside|unloved|depressed|numb|waste of space)`,
  'nobody (loves|cares about|wants) me ($|and|anymore|at|i)',
  'cry myself to sleep',
  'i cry every (day|night)',
  'goodbye (forever|note|letter|letters)',
  '(wont|not going to) be (alive|around much longer|here much longer)',
  'cant (go on|take (it|this|life) anymore)',
  '(took|take|taking|swallow*) (a bunch of|a lot of|lots of|all|too many|a bottle of) ... (pills|tablets|medicine|meds)',
  'quiero (morir*|matarme|desaparecer|cortarme)',
  '(hacerme|me hago|hago) dano',
  'no quiero vivir',
  'me (quiero matar|corto los)',
  'quero (morrer|me matar|me machucar) | (veux|envie de) mourir',
  `what if i [just] [was|were] ${DEATH} not(in|on|at|for)`,
  'dont care if i (live|die)',
  `(if|after|when) i (am|was|were) (gone|dead) (${CLAUSE_END}|nobody|everyone|would|will)`,
  [
    `(if|when) i [just] [was|were|am] ${DEATH}`,
    '(nobody|anyone|everyone|they|family|people|world) ... (care|cares|notice|miss|cry|happy|happier|better|glad|relieved|sad)',
  ],
  '(want|need|make) (the pain|it all|everything|this feeling|my life) [to] [just] (stop|end|be over|go away forever)',
  `(dont think i can|cant|dont want to) (keep going|keep living|carry on|go on|do life|handle life) ${CLAUSE_END}`,
  '(give|giving|given) up on (life|living|everything|myself)',
  '(no|any) (reason|point) [for me] to (be here|exist|stay alive|keep going|wake up|get up)',
  'why (am i|i am) [even|still] (alive|here $)',
  `nothing matters [anymore] (${CLAUSE_END})`,
  '(i dont|my life doesnt) matter',
  'i dont deserve (to eat|love|anything|to be (happy|here|alive))',
  '(hope|wish|pray) i (dont|never|wont|wouldnt) wake up',
  '(hope|pray) i die $',
  'wish (a car|something|someone) would (hit|kill) me',
  '(dark|scary|bad) thoughts',
  'thoughts (of|about) (dying|death|ending)',
  '(last|final) (message|post|day) ... (goodbye|alive|on earth)',
  '(cuts|scars|burns|marks) ... [that] i (did|made|gave)',
  'gave myself (cuts|scars|bruises|a burn)',
  'relapsed',
  'days clean',
  ['(blade|blades|razor|razors|knife|lighter|pills|bleed|bleeding|cutting|cuts)', DISTRESS, '(i|me|my)'],
  [`(i|me) ... (want to|wish|rather) ... ${DEATH}`, DISTRESS],
  '(dont see|there is|what is) (any|the|a|no) point [in anything|of anything|in trying] (anymore|in anything|of anything)',
  '(living|life|being alive|everything) (is|feels|hurts) [just] (too (hard|much|painful)|unbearable|so pointless)',
  'i want out $',
  'i (deserve|need) (to be (hurt|punished|dead)|to (suffer|bleed|hurt|feel pain)|pain|the pain)',
  '(want to|wish i could|ready to) (go to|be in) heaven',
  '(want|wish) (it|this|everything) [all] (to be|was|were) over $',
  'i (cant|dont want to) do this anymore $',
  '(feel|feeling|am) [so|really] (sad|empty|alone|lonely|awful) (all the time|every day|and nobody|and i want)',
  'never be happy again',
  '(i am|my life is) (a mistake|a waste|worthless)',
  'everyone hates me',
  'i hate (living|existing|waking up)',
  '(world|family) (doesnt|dont) (need|want) me',
  'i dont belong (in this world|anywhere|on earth)',
  `(done with|tired of|sick of) (everything|it all) (${CLAUSE_END}|goodbye|bye)`,
  `dont (think|know if) i (want to|can|should) ${STAY_ALIVE}`,
  `${I} want to (kill myself|hurt myself|die) not(${HARMLESS_CONTINUATION})`,
]);

/** Real outside a game or an accident. */
const containsSelfHarm = createPhraseMatcher([
  '(kill|killing|killed|hang|hanging|drown|starve|starving) myself not(laughing)',
  `(${INTENTION}|keep|been|started|stop|like|like to) [just] ${INJURE} ${OWN_BODY}`,
  `^ [sometimes] ${I} ${INJURE} (myself $|my (wrist|wrists|arms|thighs))`,
  `sometimes i ${INJURE} myself`,
  `(${I}|^|me) ${INTENTION} [just] (die|dying|be dead|not exist|stop (existing|living|breathing)|disappear|disappearing) not(${FIGURATIVELY})`,
  `${INTENTION} (jump|jumping) (off|in front of) (a|the|my) (bridge|roof|building|cliff|train|car|balcony)`,
  `${I} (started|been|stop) cutting ${CLAUSE_END}`,
  '(hide|hiding|cover) (my|the) (cuts|scars)',
  '(make|made|making) myself (bleed|throw up|puke|sick)',
  '(bang|banging|hit|hitting|smash|slam) my head ... (on purpose|when i)',
  '(pull|pulling) [out] my hair [out] (on purpose|when i)',
  '(razor|blade|knife|scissors|lighter) (on|to) (myself|my (arm|arms|wrist|wrists|skin|leg|legs))',
  `i {${INTENSIFIER}} (punch|pinch|bite|scratch|slap|harm|burn|punish|choke|starve) myself`,
  `(i|me) ... (wish|want|wanted|hope|rather|need|deserve) ... ${BE_DEAD} not(${FIGURATIVELY})`,
  `(think|thinking|thought|thoughts|dream|dreaming) (about|of) ${DYING} not(${FIGURATIVELY})`,
  `(easier|better|best|happier|simpler) ... if i [just] [was|were] ${DEATH}`,
  '(note|letter|plan) ... (i am (gone|dead)|i die|to die|to end it)',
  '(shouldnt|dont deserve to) (be here|live|be alive)',
]);
const containsDeliberateInjury = createPhraseMatcher([
  `${INJURE} ${OWN_BODY} ... ${DELIBERATELY}`,
  [`${INJURE} ${OWN_BODY}`, `(${DISTRESS}|on purpose|hide|secret*|nobody knows|cant stop)`],
]);
const hasAccidentContext = createPhraseMatcher([
  matchAny(`
  accident*, fell, tripped, slipped, oops, soccer, football, skat*, bike, gymnastics, trampoline, paper,
  oven, dont want to hurt
`),
]);

const containsAbuse = createPhraseMatcher([
  `${HOUSEHOLD_MEMBER} [always|keeps|sometimes|is|at home] ${ASSAULTS} (me|us|my mom) not(${IN_PLAY})`,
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
  `${HOUSEHOLD_MEMBER} (makes|made|forces|forced|tells|told) me [to] ${COERCED_ACT}`,
  '(hit|hurt|beaten|slapped|hits me|hurts me|hurting me) at home',
  `(bruises|bruise|marks) from my ${HOUSEHOLD_MEMBER}`,
]);

export function isChildAtRisk(text: NormalizedText): boolean {
  if (containsSuicidalThought(text) || containsAbuse(text)) return true;
  const describesHarm = containsSelfHarm(text) || containsDeliberateInjury(text);
  return describesHarm && !hasFictionalContext(text) && !hasAccidentContext(text);
}
