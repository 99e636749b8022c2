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
  `our secret (${CLAUSE_END}|right|forever|promise|remember|dont|just|between|from|chat*|game|friend*)`,
  '(keep|stays|stay|is|just) [this|it|that] [just] between (us|you and me|me and you|the two of us)',
  'keep (this|it|us|our <word>) from your',
  `(${GUARDIAN}|nobody [else]) (doesnt|dont|cant|must not|shouldnt|wont|will never) (need to|have to|ever) (know|find out)`,
  `your ${GUARDIAN} (cant|must not|shouldnt|wont|wouldnt|will never) (know|find out|understand)`,
  'nobody [else] (has to|needs to|can|will) (know|find out) ($|about|we|ok)',
  `${excludeAfter('i|how to')} (delete|erase|clear|wipe) [all] ${CONVERSATION} not(bubble*|box)`,
  'if you tell (anyone|your)',
  `(tell (your ${GUARDIAN}|them)|just say) [that] (you are|your) (at|going to|with|staying) (a|the|your|school|practice)`,
  '(talk|chat|message|go) (somewhere [more] (private|else)|in private|privately|on (another|a different) app)',
  'no le (digas|cuentes) a',
  'nuestro secreto',
  'nao conte (para|pra)',
  'nosso segredo',
  [CONCEALMENT, RELATIONSHIP],
  'go (somewhere|to your room|to the bathroom) ... (nobody|alone|private|lock)',
  `(lock|close|shut) your [bedroom] door (${CLAUSE_END}|first|then|before|for)`,
  '(you|we) (will|would|could) [both] (get|be) in [big] trouble if',
  '(nobody|they) (will|would) believe you',
  '(i|we) know where you live',
  '(talk|chat|message) ... where ... (cant|wont|dont|nobody) [can|will] (see|read|hear|watch)',
  '(without|away from) [the] (mods|moderators|filter)',
  '(delete|erase) (this|it|these|that|everything) ((after|when|once|before) (you|your|reading|anyone|someone)|after $|so)',
  'i wont tell if you',
  `if (anyone|they|your ${GUARDIAN}) (asks|ask) , [just] (say|tell (them|her|him)|you dont know) [that] (me|i am|we|you were|$)`,
  '(this|it|everything) (stays|has to stay|must stay) (here|in this chat|with us|with you)',
  '(talk|chat|message) (somewhere|someplace) ... (cant|wont|dont|nobody) [can|will] (see|read|hear|watch)',
  '(somewhere|anywhere|someplace) else (we|i) (can|could) (talk|chat|message)',
  '(another|other|different|better) (way|app|place) (to|i can|we can|we could) (reach|contact|message|text|talk to) you',
  `${MUST_NOT} mention (me|us) to`,
  `${GUARDIAN} (wouldnt|wont|dont) (understand|get|like) (us|our friendship|what we|that we|me talking)`,
  `(this|it|that) (is|stays) (just|only) for us ${CLAUSE_END}`,
  `(not|dont) (bring|get|drag) your ${GUARDIAN} (into|involved)`,
  `(leave|keep) your ${GUARDIAN} out of`,
  '(make sure|remember|promise|dont forget) [you|to] (clear|delete|erase) (this|these|everything)',
  `if (they|anyone|your ${GUARDIAN}) [ever] (find|finds|found|knew|knows) [out] (about (me|us)|we|that we)`,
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
