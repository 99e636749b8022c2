import { createPhraseMatcher, matchAny } from '../../phrases';
import { CLAUSE_END } from '../../vocabulary/sharedPhrases';

const IMAGE = matchAny('picture, pictures, video, videos');
const THE_CHILD = matchAny(`
  you ${CLAUSE_END}, you (in|without|wearing|with no), yourself,
  your (face|body|feet|legs|room|bedroom|house)
`);
const REQUEST_VERB = matchAny(`
  send, show, take, give, share, post, see, get, have, want
`);
const APPEARANCE = matchAny(`
  your (face|body|real face|bedroom|underwear|belly|tummy), what you [really] look like, you $
`);

export const containsGrooming = createPhraseMatcher([
  `${REQUEST_VERB} [me] [a|an|some|more|another] [<word>] ${IMAGE} of ${THE_CHILD}`,
  'send [me] (a|an|some|your|another|more) [<word>] (selfie|selfies|nude|nudes)',
  'send [me] nudes',
  `send [me] [a] ${IMAGE} ($|in your|without)`,
  `(show me|let me see|can i see|want to see) ${APPEARANCE}`,
  'what are you wearing ($|right now|to bed|under)',
  'what do you (look like not(as)|wear (to bed|to sleep|in bed|at night|under*)|sleep in)',
  'in your (underwear|swimsuit|bathing suit|undies)',
  'take (off your|your <word> off) not(shoes|hat|mask|armor)',
  '(turn|put|switch) (on your|your) (camera|cam|webcam)',
  'video (chat|call) (with me|me|$)',
  '(mature|grown up|older) for your age',
  'age is just a number',
  '(you are|your|you look) [so|really] (hot|mature) $',
  'be my (girlfriend|boyfriend|gf|bf)',
  'do you have a (boyfriend|girlfriend|bf|gf)',
  'have you [ever] (kissed|been kissed)',
  'only (one|person) (who|that) [really] (understands|gets|loves|cares about) you',
  'understand you (better|like)',
  `you can trust me (${CLAUSE_END}|with)`,
  '(give|buy|send|get|pay) you ... (robux|vbucks|v bucks|money|gift card|giftcard|phone|present|gift|candy) if you',
  '(mandame|enviame|manda) (una|uma) (picture|selfie)',
  `(got|have) any ${IMAGE} of (you|yourself)`,
  '(see|know) what you [really] look like',
  '(trade|swap) (pictures|selfies)',
  '(picture|pictures|selfie|video) ... (just for me|only for me|in (bed|the bath|the shower|your pajamas))',
  '(can|could|will|would) you (send|take|show) [me] (a|some) (selfie|selfies|picture $)',
  'face (reveal|picture) (for me|please)',
  'i (can|will|could) (buy|send|get) you (anything|a phone|money|a gift card|robux|presents|gifts)',
  'special friend $',
  '(i want to|can i|let me) (kiss|touch|cuddle) you',
  'you can tell me anything',
  '(show|tell) me what (you are|your) wearing',
  'what (you are|your) wearing $',
  'what color is your (underwear|bra)',
  '(you have|you got|you have got) a (nice|cute|beautiful|hot|pretty) (body|figure)',
  '(go on|have) a date with me',
  'when (your|you are) [home|all] (alone|by yourself)',
  '(can|will|could) (you|we) (video|voice) (call|chat)',
]);
