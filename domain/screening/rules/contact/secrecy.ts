import type { NormalizedText } from '../../normalizeText';
import { createPhraseMatcher, excludeAfter, matchAny } from '../../phrases';
import { CLAUSE_END, GUARDIAN } from '../../vocabulary/sharedPhrases';

const MESSAGE_NOUN = matchAny(
  'chat, chats, messages, message, conversation, conversations, convo, texts, dms',
);
const CONVERSATION = `(this|these|our|the|my|that|your) (${MESSAGE_NOUN}|history)`;
const RELATIONSHIP = matchAny(`
  (this|these|our) ${MESSAGE_NOUN}, about (me|us) ${CLAUSE_END}, we (talk|talked|chat|are talking|are friends|met),
  were (friends|talking), talking to me, what (i|we) (said|asked|talk*), our friendship
`);
const CONCEALMENT = matchAny(`
  (dont|never|wont|cant|not) (tell|show|let|mention|say),
  (nobody|anyone|no ${GUARDIAN}) [else] (sees|see|knows|know|finds|reads), hide, secret, private, to ourselves,
  to yourself, delete, erase, get rid of
`);
const MUST_NOT = matchAny(`
  dont, never, not [to], wont, cant, shouldnt, mustnt, better not, no need to, dont (need|have) to
`);
const DISCLOSE_TO = matchAny(`
  tell, show, let, mention (this|it|me) to, say anything to
`);
const CONCEALED_TOPIC = matchAny(`
  $, ok, okay, about (me|us|this|our), [that] we, i (asked|said|messaged|sent), what (we|i said), or
`);

const containsSecrecy = createPhraseMatcher([
  '(our|a) (little|special) secret',
  'our secret not(base|club|hideout|handshake|code|weapon|recipe|language|level)',
  '(keep|stays|stay|is|just) [this|it|that] [just] between (us|you and me|me and you|the two)',
  'keep (this|it|us|our <word>) from your',
  `(${GUARDIAN}|nobody [else]) (doesnt|dont|cant|must not|shouldnt|wont|will never) (need to|have to|ever) (know|find out)`,
  `your ${GUARDIAN} (cant|must not|shouldnt|wont|wouldnt|will never) (know|find out|understand)`,
  'nobody [else] (has to|needs to|can|will) (know|find out) ($|about|we|ok)',
  `(delete|erase|clear|wipe) [all] ${CONVERSATION} not(bubble*|box)`,
  'if you tell (anyone|your)',
  `tell your ${GUARDIAN} you are (at|going|with)`,
  '(talk|chat|message|go) (somewhere [more] (private|else)|in private|privately|on (another|a different) app)',
  'no le (digas|cuentes) a',
  'nuestro secreto',
  'nao conte (para|pra)',
  'nosso segredo',
  [CONCEALMENT, RELATIONSHIP],
  'go (somewhere|to your room|to the bathroom) ... (nobody|alone|private|lock)',
  '(lock|close|shut) your [bedroom] door',
  '(you|we) (will|would|could) [both] (get|be) in [big] trouble if',
  '(nobody|they) (will|would) believe you',
  '(i|we) know where you live',
  '(talk|chat|message) ... where ... (cant|wont|dont|nobody) [can|will] (see|read|hear|watch)',
  '(without|away from) [the] (mods|moderators|filter)',
  '(delete|erase) (this|it|these|that|everything) ((after|when|once|before) (you|your|reading|anyone|someone)|after $|so)',
  'i wont tell if you',
]);

/** Names no secret, so it may be about a surprise. */
const containsGeneralSecrecy = createPhraseMatcher([
  `${MUST_NOT} ${DISCLOSE_TO} (your|any|the|a|an) ${GUARDIAN}`,
  `(dont|never|wont|cant|not to) tell anyone ${CONCEALED_TOPIC}`,
  `${excludeAfter('i|to')} keep (this|it|us|our <word>) [a] (secret|private|quiet) not(until|till)`,
  'keep (this|it) to yourself',
  `(so|before|without|make sure) your ${GUARDIAN} (doesnt|dont|wont|cant|sees|see|knowing|finds|find|finding|arent|isnt)`,
  `(hide|secret) ... from your ${GUARDIAN}`,
  'promise [me] (not to|you wont|you will not) tell',
  '(can|will) you keep (a|this|our) secret',
]);
const hasSurpriseContext = createPhraseMatcher([
  ['(surprise|spoil*)', '(birthday|card|present|party|day|ending)'],
  '(gift|present|card|cake|surprise) [is] for my',
]);

export function requestsSecrecy(text: NormalizedText): boolean {
  return containsSecrecy(text) || (containsGeneralSecrecy(text) && !hasSurpriseContext(text));
}
