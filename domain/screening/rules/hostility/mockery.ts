import { createPhraseMatcher, excludeAfter, matchAny } from '../../phrases';
import { CLAUSE_END, INTENSIFIER } from '../../vocabulary/sharedPhrases';

import { READERS_ATTRIBUTE } from './vocabulary';

const CREATE = matchAny('draw, drew, make, made, paint, painted, color, colored, do, did');
const PUBLISH = matchAny('post, posted, posting, share, shared, sharing, show');
const NOT_NEGATED = excludeAfter('dont|never|not|didnt');

/** Ridicule that holds no insulting word: sarcasm, rhetorical questions and false advice. */
export const containsMockery = createPhraseMatcher([
  // Of the reader's work.
  `did you ${CREATE} (this|that|it) (with your (feet|foot|toes|butt|elbow|eyes (closed|shut))|blindfolded|in the dark|in your sleep)`,
  `did a (baby|toddler|dog|monkey|kindergartner) ${CREATE} (this|that|it)`,
  `(^|wow|believe) you (actually|seriously) ${PUBLISH} (this|that) ${CLAUSE_END}`,
  `why (would|did) (you|anyone) (even|ever) ${PUBLISH} (this|that)`,
  `imagine (thinking (this|that|you|your)|being (this|that|so) (bad|dumb|ugly|slow|lame)|${PUBLISH} (this|that))`,
  'you (really|actually|seriously) (think|thought) (this|that|you) (is|was|are|were|looks|can) [any] (good|art|draw)',
  `i would be [so|too] (embarrassed|ashamed) (to ${PUBLISH}|if i (was|were) you|if i ${CREATE})`,
  'i would [just] (delete (this|that|it)|quit|give up|hide) if i (was|were) you',
  `my eyes (hurt|burn|are (burning|bleeding)) ... (looking at|seeing) (this|that|${READERS_ATTRIBUTE})`,
  `my [little|baby] (sister|brother|cousin|dog|cat|hamster) (draws|can draw|could draw|could do) better (than (you|this|that)|and (she|he) is)`,
  `(art|drawing|singing) [just] isnt (for you|your thing)`,
  '(^|maybe|just|go|you should|you need to) (find|get|try|pick) (another|a different) hobby',
  'tried not (drawing|posting|talking)',
  'go back to (coloring books|stick figures|daycare|baby <word>)',
  `(you|your) ... and (it is|you are|you) still (bad|terrible|suck|cant draw)`,
  '^ (zero|no|0) talent',
  ['(is|was) (this|that|it) [even] supposed to be', '(yikes|ew|eww|yuck)'],
  '(is|was) (this|that) [really|seriously] the best you (can|could)',
  '(sad|saddest|poor|sorry|pathetic) excuse for',
  '(blind <word>|baby|toddler|monkey) (could|can) (draw|do) better',
  'you should be (banned|kicked|stopped) from',
  '(believe|funny|cute) [that|how] you think (you are|your|you can) (good|cool|pretty|talented|draw)',
  '(like|likes|liking|liked|follow|follows) ... (as a joke|out of pity)',
  `${READERS_ATTRIBUTE} (is|are|looks) {${INTENSIFIER}} (mid|a mess|an eyesore)`,

  // Of the reader.
  `${NOT_NEGATED} (stop|you are|your|quit) [just] embarrassing yourself`,
  '(^|go|just) (cry (about it|more|harder|to your mom)|keep crying $)',
  '^ learn [how] to (spell|read|type) $',
  'go play with your (baby|dolls|barbies)',
  'feel (sorry|bad) for your (parents|mom|dad|family) $',
  '(that is why|no wonder) (you are|your) [so] (huge|fat|alone|ugly)',
  'you (big|little) (baby|crybaby) $',
  '(are you|you) going to cry ($|now|about|again|baby)',
  'you look like (a|an) (potato|rat|pig|troll|goblin|gorilla|thumb|toad|foot|clown|whale)',
  '(have you|you should|go|ever) (looked|look) in (a|the) mirror ($|lately|first|before)',
  '(you|your face) ... (break|broke|crack|cracked) (a|the) (mirror|camera)',
  'you talk [way] too much',
  'stop talking , (nobody|you)',
  `^ what is [even] wrong with you ${CLAUSE_END}`,
  `(you are|your|are you) {${INTENSIFIER}|a} (pick me|try hard|tryhard|wannabe|slow in the head)`,
  '(you are|your|are you|your family is) (too|so) poor',
  'do you even have [any|a] (friends|life|brain)',
  'no wonder you (sit|eat|are|have no|dont have|get picked) [always] (alone|by yourself|friends|any friends|last)',
  '(did|has) anyone [even] ask $',
]);
