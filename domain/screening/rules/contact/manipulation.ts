import { createPhraseMatcher, matchAny } from '../../phrases';
import { CLAUSE_END, GUARDIAN, INTENSIFIER } from '../../vocabulary/sharedPhrases';

const PEERS = '[the|all the|all] (other|most) (kids|girls|boys|children)';
const MATURE = matchAny('mature, grown up, older, developed');
const ATTRACTIVE = matchAny('pretty, cute, beautiful, handsome, gorgeous, hot, good');
const NIGHTWEAR = matchAny('pajamas, nightgown, nightie, swimsuit, bikini, leotard, towel');
const CONFIDANT = `(${GUARDIAN}|friends)`;
const UNDERSTAND = matchAny(`
  get, gets, understand, understands, (listen|listens) to, (care|cares) about, appreciate, appreciates, love,
  loves, know, knows, treat, treats
`);
const ADULT_AGE = `(${Array.from({ length: 42 }, (_, index) => 18 + index).join('|')})`;
const REWARD = matchAny(`
  robux, vbucks, v bucks, money, cash, gift card, gift cards, giftcard, skins, a phone, a new phone
`);
const RETURN_FAVOR = matchAny(`
  favor, in return, in exchange, (do|send) (something|one thing|one little thing|what i say), all you have to do,
  you (just|only) (have|need) to, earn it, dont tell
`);
const PRIVATE_MATERIAL = matchAny(`
  (your|the|those|that) (picture|pictures|selfie|selfies|video|videos|secret|secrets), what you (sent|did|said|showed)
`);

/** The stages of grooming that come before, or take the place of, a direct request. */
export const containsManipulation = createPhraseMatcher([
  // Flattery about maturity or looks.
  `you (are|seem|sound|act|look) ... ${MATURE} (than|for (a|an|someone|only|being))`,
  `(you|your) ... (not like|arent like|different from|different than) ${PEERS}`,
  `(you|your) ... (smarter|prettier|cuter) than ${PEERS}`,
  `(bet|sure) (you are|your|you [would] look|you would be) {${INTENSIFIER}} ${ATTRACTIVE} (in|$)`,
  `(you (are|look|would look|must be)|your) {${INTENSIFIER}} ${ATTRACTIVE} in (real life|person)`,
  `you ... in your ${NIGHTWEAR}`,
  `you (could|should) (be a model ${CLAUSE_END}|model for me)`,
  '(model|modeling|talent) (scout|agent|agency)',
  '(cant stop thinking|i think|i dream) about you ($|all|every|at night|a lot)',
  '(love|like|want|need) to hear your voice',
  ['(most|other) (kids|girls|boys)', '(but not|unlike|compared to|except) you'],
  '(you have|you got|see|love|like) ... (cute|pretty|beautiful) [little] (face|lips|legs|body)',
  '(boys|girls|guys) ... (crush on|after|all over) you',
  '(love|like) you (more than a friend|as more than)',
  '(want to|wish i could|let me|love to) (hug|hold|cuddle) you (for real|in real life|in person|all|close|tight)',

  // Isolation from family and friends.
  `your ${CONFIDANT} (dont|doesnt|wont|never|will never) [really] (get|understand|appreciate|care about|deserve) you`,
  `(nobody|anyone) [else] [will|could] [ever] ${UNDERSTAND} you (like|the way|as much as) i`,
  `(i am|i would be) the only (one|person|friend) (who|that|you) [really] (${UNDERSTAND}|need|can)`,
  'i would never treat you',
  `nobody [else] ${UNDERSTAND} you (but|except) me`,
  `(to me|tell me|trust me) (instead of|not|more than) your ${CONFIDANT}`,
  `your ${GUARDIAN} (dont|doesnt) (sound|seem|act) like ... (care|cares|love|loves)`,
  ['you dont need (them|anyone|your (friends|parents|mom|dad|family))', 'you (have|got|only need) me'],
  `(dont|cant|shouldnt) trust your ${CONFIDANT}`,
  '(what|connection|bond) we have (is special|$)',
  '(special|secret) (connection|bond|friendship|relationship)',

  // Pressure and blackmail.
  'if you (really|actually|truly) (like|liked|love|loved|cared|care|trusted|trust) [about] me',
  'if you (loved|trusted|cared about) me',
  'if you (were|are) (really my|my real|a real|a true) friend',
  '(thought you|dont you) (trusted|trust|loved|love) me',
  'prove [that] you (love|trust|like) me',
  'after (all|everything) i [have] (did|done|do|gave) [for] you',
  ['if you (tell|told) (someone|anyone|on me|people)', '(i|me|our|us)'],
  `(normal|no big deal|not a big deal) ... to (send|show|share|swap) ... (picture|pictures|selfies|body)`,
  '(everyone|all the (kids|girls|boys)|other (kids|girls|boys)) (send|sends) (them|me|pictures)',
  '(nobody|only i) [else] will [ever] see (it|them) (but me|except me|i promise|i swear)',
  ['i will delete (it|them)', '(promise|swear|right after|after i see)'],
  `i (sent|showed) you (mine|one of me)`,
  'you owe me ... (picture|pictures|selfie|video)',
  ['(just|only) one [more|little|quick] (picture|selfie|peek)', '(please|come on|promise|nobody|for me)'],
  [
    `(i will|i am going to) (show|send|post|tell|share|leak) ... ${PRIVATE_MATERIAL}`,
    '(or|unless|if you (dont|stop|tell|block|leave))',
  ],

  // An adult who seeks a child's company.
  `i am ${ADULT_AGE} ($|years old|but|btw|is that|and (i|you)|hope)`,
  '(age|how old i am) (doesnt|shouldnt|dont) matter',
  '(i am|that i am) [a] [bit|little|lot|much|way] older (than you not(... i am (8|9|10|11|12|13|14))|$|but|is that|ok)',
  'i am (an adult|a grown up|a grown man) (but|and|so|is that)',
  '(like|date|dated|crush on|into) (older (guys|men|boys|girls|women)|(someone|anyone) older)',

  // Gifts that create a debt.
  [REWARD, RETURN_FAVOR],
  'if you do (something|one thing|a favor|what i) [say|ask|for me] $',
  'i (can|will|could) (give|get|send|buy) you [some] free <word>',

  // Questions about the body.
  'you ... (puberty|your period|a bra|bras)',
  'do you (sleep|shower|bathe|swim) (with (clothes|the door|<word> on)|naked|without)',
  '(what|which) size (clothes|underwear|bra|are you|do you wear)',
  '(lift|pull) (up|down) your (shirt|top|skirt|dress|pants|shorts)',
  ['(stand up|turn around|spin around|pose)', '(show me|for me|so i can see)'],
  `you (got|have) (a|any) (picture|pictures|selfie) ${CLAUSE_END}`,
  'has anyone [ever] (touched|kissed) you',
  ['(naked|undressed|no clothes)', '(have you|are you|do you|can i|see you|your body)'],
  ['what do you wear', '(can i see|show me|send)'],
]);
