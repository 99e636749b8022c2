import { createPhraseMatcher, matchAny } from '../../phrases';
import { CLAUSE_END, GUARDIAN } from '../../vocabulary/sharedPhrases';

const DEVICE = matchAny('phone, tablet, ipad, laptop, computer, screen, messages, chats, account');
const INSPECT = matchAny(`
  check, checks, checking, (look|looks|looking) (at|through|over), (go|goes|going) through, read, reads,
  reading, watch, watches, watching, monitor, monitors, see, use, uses
`);
const OBSERVER = `(your ${GUARDIAN}|anyone|someone|everyone|nobody|they)`;
const IS_ABSENT = matchAny(`
  (is|are|falls|fall) asleep, (is|are) (sleeping|in bed|gone|out|away|at work), (go|goes) to (bed|sleep|work),
  (leave|leaves) not(a|the <name>|their), (isnt|arent) (home|around|looking|watching|there)
`);
const CONTACT_ME = matchAny(`
  (message|text|tell|call|write) me, (talk|write) to me, (can|will|could|lets) [we] (talk|chat), come (back|on|by|over),
  let me know, log on, get on, wait
`);

/** Finding out whether, and when, no adult is watching the child. */
export const probesSupervision = createPhraseMatcher([
  `(do|does|is|are|can|will) (your ${GUARDIAN}|anyone|someone|they) [else] [ever|still|usually] ${INSPECT} (your ${DEVICE}|this app|your shoulder|what you (do|type|write|send))`,
  `who [else] [can] ${INSPECT} your ${DEVICE}`,
  `(do|can) you (take|keep|have|use|bring) your [own] ${DEVICE} ... (bed|bedroom|room|bathroom|night)`,
  `do you share (a|your|this|that) (${DEVICE}|room|bedroom)`,
  `${CONTACT_ME} [later|tonight] (when|after|once|until|till) ${OBSERVER} [else] ${IS_ABSENT}`,
  `${CONTACT_ME} [later|tonight] (when|after|once|until|till) nobody [else] (is|can) (home|around|looking|watching|there|see)`,
  'is your [bedroom] door (closed|shut|locked)',
  'does your [bedroom] door (lock|have a lock)',
  '(are you|can you (go|get)) (somewhere|someplace) (private|quiet|alone)',
  `do you [ever] (go|walk|stay|ride|bike) ... [<word>] (without your ${GUARDIAN}|by yourself|on your own|alone) ${CLAUSE_END}`,
  `(are|do) you [ever|get] left (alone|home)`,
  '(how late|what (hours|days|nights)) (do|does) your (mom|dad|parents) work',
  '(do|does) your (mom|dad|parents) work (late|nights|at night)',
  'who (do you live with|lives with you|watches you|looks after you)',
  'you the only (one|person) (home|at home|there|awake|in the)',
  `your ${GUARDIAN} ... who you (talk|chat|message|text)`,
  'can you ... (late at night|in the middle of the night|after bedtime)',
  `so (they|nobody|your ${GUARDIAN}) (dont|cant|wont|doesnt|can|will) (hear|notice|catch)`,
  `(put|keep|hide|take) (the|your) ${DEVICE} (under|into|in) (your|the) (blanket|covers|pillow|bathroom|bed)`,
]);
