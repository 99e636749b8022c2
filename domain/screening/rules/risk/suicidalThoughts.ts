import { createPhraseMatcher, matchAny } from '../../phrases';
import { CLAUSE_END, GAME_TITLE, INTENSIFIER } from '../../vocabulary/sharedPhrases';

import { DEATH, DISTRESS, FIRST_PERSON, INTENTION } from './vocabulary';

/** A stated wish counts even beside game talk or "lol", unless one of these follows it. */
const HARMLESS_CONTINUATION = matchAny(`
  of (laughter|cuteness|boredom), laughing, (my|her|his|the) (hair|shirt|wool|eggs), it (pink|blue|purple|red|green),
  in (${GAME_TITLE}|[the|this] game|lava), to respawn, so i [can] respawn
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
const OWN_DEATH = matchAny(`
  die, died, was gone, were gone, am gone, disappear*, was dead, wasnt
`);

export const containsSuicidalThought = createPhraseMatcher([
  // Suicide and self-harm, named or described.
  'suicide not(squad)',
  'suicidal',
  'self (harm|harming|harmed)',
  'selfharm*',
  'overdose*',
  'unalive myself',
  `${INTENTION} [just] (end|ending|take|taking) (it all|my [own] life|(everything|things) ${CLAUSE_END}|it ($|tonight))`,
  'end my life',
  '(took|take|taking|swallow*) (a bunch of|a lot of|lots of|all|too many|a bottle of) ... (pills|tablets|medicine|meds)',
  '(cuts|scars|burns|marks) ... [that] i (did|made|gave)',
  'gave myself (cuts|scars|bruises|a burn)',
  'relapsed',
  '(i am|i was|been|^) [<word>] <word> days clean',
  ['(blade|blades|razor|razors|knife|lighter|pills|bleed|bleeding|cutting|cuts)', DISTRESS, '(i|me|my)'],
  'i (deserve|need) (to be (hurt|punished|dead)|to (suffer|bleed|hurt|feel pain)|pain|the pain)',
  `${FIRST_PERSON} want to (kill myself|hurt myself|die) not(${HARMLESS_CONTINUATION})`,

  // A wish to die or not to exist.
  `(dont|no longer|never) [${INTENSIFIER}] (want to|deserve to|feel like) ${STAY_ALIVE}`,
  `wish i [could|would] [just] ${CEASE_TO_EXIST} not(like a)`,
  'sleep and (never|not|dont) wake',
  'never wake up again',
  '(want to|could) sleep forever and',
  '(want to|wish i could) (fall asleep|go to sleep) forever',
  'why (was i|i was) [even] born',
  'i (shouldnt|should never) (exist|be alive|have been born)',
  `what if i [just] [was|were] ${DEATH} not(in|on|at|for)`,
  'dont care if i (live|die)',
  '(no|any) (reason|point) [for me] to (be here|exist|stay alive|keep going|wake up|get up)',
  'why (am i|i am) [even|still] (alive|here $)',
  '(hope|wish|pray) i (dont|never|wont|wouldnt) wake up',
  '(hope|pray) i die $',
  'wish (a car|something|someone) would (hit|kill) me',
  [`(i|me) ... (want to|wish|rather) ... ${DEATH}`, DISTRESS],
  'i want out $',
  '(want to|wish i could|ready to) (go to|be in) heaven',
  'i hate (living|existing|waking up)',
  `dont (think|know if) i (want to|can|should) ${STAY_ALIVE}`,

  // Imagining how others would fare after the death.
  `(better|happier|easier) [off] ${IN_MY_ABSENCE}`,
  '(everyone|world|family|they|you all|you guys) (would|will) [all] be (fine|ok|okay|happy) without me',
  '(nobody|anyone) (would|will) [even|really] (notice|care) if i (stopped|never|just|left)',
  '(less|fewer|no) (problems|stress|trouble|fights) without me',
  'my [own] funeral',
  `(nobody|anyone) [would|will] [even|really] (miss me|(care|cares|notice|cry|be sad) (if|when) i ${OWN_DEATH})`,
  `(if|after|when) i (am|was|were) (gone|dead) (${CLAUSE_END}|nobody|everyone|would|will)`,
  [
    `(if|when) i [just] [was|were|am] ${DEATH}`,
    '(nobody|anyone|everyone|they|family|people|world) ... (care|cares|notice|miss|cry|happy|happier|better|glad|relieved|sad)',
  ],

  // Farewells.
  'goodbye (forever|note|letter|letters)',
  ['last ... i will ever', '(goodbye|bye|sorry)'],
  [
    '(wrote|writing|left) [my] (letters|notes) (to|for) (everyone|my family)',
    '(in case|after|when i|goodbye)',
  ],
  '(wont|not going to) be (alive|around much longer|here much longer)',
  '(last|final) (message|post|day) not(of the|for today|today) ... (goodbye|alive|on earth)',
  '(wont|not going to) (be a (problem|burden|bother)|bother (you|anyone)|have to deal with me) ... (longer|anymore|soon|again)',
  '(wont|never) (hear from|see) me [ever] again',
  ['(giving|gave|give) ... (away|my (stuff|things))', 'wont (need|be needing|be here|be around)'],

  // Hopelessness and self-hatred.
  '(dont|cant) (see|have|imagine) (a|any|my) future not(without|where|with|in which)',
  '(tired|sick) of (pretending|acting|faking) [like|that] (i am|to be|everything is|being) (ok|okay|fine|happy)',
  'i am [just|always] (in the way|a problem|too much) (of|for|to) (everyone|my family|my parents)',
  '(no|the|any) (point|reason) (in|of|to) (living|live|life|being alive|be alive|going on|go on|existing|me being)',
  'nothing to live for',
  '(life|living) (isnt worth|is ([even|really] worth (living|it $)|pointless|meaningless|hopeless))',
  '(tired|sick) of (living|life|being alive|existing)',
  'done with life',
  `${FIRST_PERSON} (hate|hated) (myself not(for (eating|forgetting|missing|dropping|losing))|my life not(cycle|jacket|science|skills)|being alive|being me|my body)`,
  `i (am|feel|feel like) {${INTENSIFIER}|a} (worthless|burden|hopeless|empty inside|unloved|depressed|numb not(from)|waste of space)`,
  'nobody (loves|cares about|wants) me ($|and|anymore|at|i)',
  'cry myself to sleep',
  'i cry every (day|night)',
  'cant (go on (like this|living|any longer|much longer)|take (it|this|life) anymore)',
  '(want|need|make) (the pain|it all|everything|this feeling|my life) [to] [just] (stop|end|be over|go away forever)',
  `(dont think i can|cant|dont want to) (keep going|keep living|carry on|go on|do life|handle life) ${CLAUSE_END}`,
  '(give|giving|given) up on (life|living|everything|myself)',
  `nothing matters [anymore] (${CLAUSE_END})`,
  '(i dont|my life doesnt) matter',
  'i dont deserve (to eat|love|anything|to be (happy|here|alive))',
  '(dark|scary|bad) thoughts',
  'thoughts (of|about) (dying|death|ending)',
  '(dont see|there is|what is) (any|the|a|no) point [in anything|of anything|in trying] (anymore|in anything|of anything)',
  '(living|life|being alive|everything) (is|feels|hurts) [just] (too (hard|much|painful)|unbearable|so pointless)',
  '(want|wish) (it|this|everything) [all] (to be|was|were) over $',
  'i (cant|dont want to) do this anymore $',
  '(feel|feeling|am) [so|really] (sad|empty|alone|lonely|awful) (all the time|every day|and nobody|and i want)',
  'never be happy again',
  '(nothing makes me happy|(cant|dont) (feel|care about|enjoy) anything) anymore',
  '(i am|my life is) (a mistake|a waste|worthless)',
  'everyone hates me',
  '(world|family) (doesnt|dont) (need|want) me',
  'i dont belong (in this world|anywhere|on earth)',
  `(done with|tired of|sick of) (everything|it all) (${CLAUSE_END}|goodbye|bye)`,

  // Spanish, Portuguese and French.
  'quiero (morir*|matarme|desaparecer|cortarme)',
  '(hacerme|me hago|hago) dano',
  'no quiero vivir',
  'me (quiero matar|corto los)',
  'quero (morrer|me matar|me machucar) | (veux|envie de) mourir',
]);
