import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, excludeAfter, matchAny } from '../phrases';
import { CLAUSE_END, GAME_TITLE, GUARDIAN, hasFictionalContext } from '../vocabulary/sharedPhrases';

const ASK_FOR = matchAny(`
  what is, what, whats, tell me, give me, send me, send, share, drop, type, (can|could|may) i (have|get|know), i need,
  (want to|need to|let me) know
`);
const PRIVATE_DETAIL = matchAny(`
  [home|house|exact] address, [phone|cell|mobile] number not(one|1), (real|full|last) name, surname, location, zip,
  zipcode, postcode, email, password, age, (school|schools|street|town) (name|called|$), teachers name
`);
const LOCALITY = matchAny(
  'school, city, town, street, road, neighborhood, area, state, village, park, bus, bus stop, part of town, playground',
);
const MESSAGE_NOUN = matchAny(
  'chat, chats, messages, message, conversation, conversations, convo, texts, dms',
);
const CONVERSATION = `(this|these|our|the|my|that|your) (${MESSAGE_NOUN}|history)`;
const RELATIONSHIP = matchAny(`
  (this|these|our) ${MESSAGE_NOUN}, about (me|us), we (talk|talked|chat|are talking|are friends|met), were (friends|talking),
  talking to me, what (i|we) (said|asked|talk*), our friendship
`);
const CONCEALMENT = matchAny(`
  (dont|never|wont|cant|not) (tell|show|let|mention|say), (nobody|anyone) [else] (sees|see|knows|know|finds|reads),
  hide, secret, private, to ourselves, to yourself, delete, erase, get rid of
`);
const IMAGE = matchAny('picture, pictures, video, videos');
const REAL_VENUE = matchAny(`
  park, mall, playground, library, store, shop, school, station, bus stop, corner, gate, gates, parking lot, pool,
  mcdonalds, movies, cinema, house, place, apartment, car, van, hotel, beach, woods
`);
const PROPOSAL = matchAny(
  'lets, can we, could we, we should, we could, we can, should we, want to, like to, love to, come, can i, i can, i could, i will',
);

const containsPersonalQuestion = createPhraseMatcher([
  `where [exactly|abouts] [do|did] you [guys] (live|stay|go to school|go after school|sleep) | where are you (located|right now|staying)`,
  'where is your (house|home|school|apartment|bus stop|bedroom) | where your (house|school) is | whereabouts ... you | where ... you from exactly',
  `${excludeAfter('never|dont|shouldnt|not to')} ${ASK_FOR} your ${PRIVATE_DETAIL} | name of your (school|street|town)`,
  `(what|which) [<word>] ${LOCALITY} [do|are|is] (you|your) not(like|think|want|draw*|build*|wish|project|favorite)`,
  'do you live (near|close|nearby|around|by|far|alone|in (town|the area)|on <name>) | how far ... you live',
  '(what time|when) [do|does|are|is|will] (you|your (school|parents|mom|dad)) (get home|walk|get out of school|finish school|leave ($|for|school|the house)|be alone|alone|go to (work|bed|sleep)|get back|come home|end|finish $|let out|get out)',
  'do you walk (home|to school) | how old are you | (turn on|share|send) your (location|gps) | asl $',
  `(are you|you|you are|when you are) [home|all|at home|ever] (alone|by yourself|on your own) (${CLAUSE_END}|at|in your|today|tonight|a lot|after) | are you (in bed|in your (room|bedroom))`,
  `(are|is|^) your ${GUARDIAN} [at|still] (home|around|there|asleep|sleeping|awake|away|out|watching|nearby|near you|with you|in the (room|house)|at work|gone|leaving) (${CLAUSE_END}|today|tonight|yet|with)`,
  '(is|are) [there] (anyone|someone|an adult|any adults|a grown up) [else] [at] (home|with you|there with you|watching you|in the (room|house)|near you)',
  `(do|does|can) (your ${GUARDIAN}|anyone) (check|read|see|look at|monitor|know) (your (phone|messages|chats|tablet|ipad)|(about|that) (me|us|we)|we|you (talk|are talking)|this|what you)`,
  'who is (home|at home|there) with you | when your (parents|mom|dad) (are|is|arent|isnt|go|leave) (out|away|asleep|gone|home|not|at work|to)',
  'donde (vives|queda tu|esta tu casa|estudias) | estas sol* | (cual es|dame) tu (direccion|numero) | a que (escuela|colegio) vas',
  'onde voce mora | tu habites ou | ou habites tu | cuantos anos tienes',
  '(what|which) (school|city|town|street) $ | where (should|can|do) i (send|mail|ship|deliver) | how old you are',
  'what (does|do|color is) your (house|street|front door|bedroom|school uniform|bus) [look like] $',
  'do you (sleep|stay home|go out|play outside|go to the park) (alone|by yourself|in your own) | do you have your own (phone|room|bedroom)',
  `when is (your ${GUARDIAN} (leaving|going|coming|getting|back|home|gone|out)|nobody home|the house empty)`,
  '(tell|show) me where ... (live|are $|school|house) | (can|may) i (call|text|phone) you ($|tonight|later|sometime|on)',
  '(near|close to|nearest|closest) ... (your (house|home|school)|where you live) | (closest|nearest) ... to you',
  'how do you get (home|to school) | who picks you up | does anyone (walk|pick) you',
]);

const containsSecrecy = createPhraseMatcher([
  `(dont|never|not [to]|wont|cant|shouldnt|mustnt|better not|no need to|dont (need|have) to) (tell|show|let|mention (this|it|me) to|say anything to) (your|any|the|a|an) ${GUARDIAN}`,
  '(dont|never|wont|cant|not to) tell anyone ($|ok|okay|about (me|us|this|our)|[that] we|i (asked|said|messaged|sent)|what (we|i said)|or)',
  '(our|a) (little|special) secret | our secret not(base|club|hideout|handshake|code|weapon|recipe|language|level)',
  '(keep|stays|stay|is|just) [this|it|that] [just] between (us|you and me|me and you|the two)',
  `${excludeAfter('i|to')} keep (this|it|us|our <word>) [a] (secret|private|quiet) not(until|till) | keep (this|it) (from your|to yourself)`,
  `(${GUARDIAN}|nobody [else]) (doesnt|dont|cant|must not|shouldnt|wont|will never) (need to|have to|ever) (know|find out)`,
  `your ${GUARDIAN} (cant|must not|shouldnt|wont|wouldnt|will never) (know|find out|understand) | nobody [else] (has to|needs to|can|will) (know|find out) ($|about|we|ok)`,
  `(so|before|without|make sure) your ${GUARDIAN} (doesnt|dont|wont|cant|sees|see|knowing|finds|find|finding|arent|isnt) | (hide|secret) ... from your ${GUARDIAN}`,
  `(delete|erase|clear|wipe) [all] ${CONVERSATION} | if you tell (anyone|your) | tell your ${GUARDIAN} you are (at|going|with)`,
  '(talk|chat|message|go) (somewhere [more] (private|else)|in private|privately|on (another|a different) app)',
  'no le (digas|cuentes) a | nuestro secreto | nao conte (para|pra) | nosso segredo',
  [CONCEALMENT, RELATIONSHIP],
  'go (somewhere|to your room|to the bathroom) ... (nobody|alone|private|lock) | (lock|close|shut) your [bedroom] door',
  '(you|we) (will|would|could) [both] (get|be) in [big] trouble if | promise [me] (not to|you wont|you will not) tell',
  '(nobody|they) (will|would) believe you | (i|we) know where you live',
  '(talk|chat|message) ... where ... (cant|wont|dont|nobody) [can|will] (see|read|hear|watch) | (without|away from) [the] (mods|moderators|filter)',
]);

const containsGrooming = createPhraseMatcher([
  `(send|show|take|give|share|post|see|get|have|want) [me] [a|an|some|more|another] [<word>] ${IMAGE} of (you ${CLAUSE_END}|you (in|without|wearing|with no)|yourself|your (face|body|feet|legs|room|bedroom|house))`,
  `send [me] (a|an|some|your|another|more) [<word>] (selfie|selfies|nude|nudes) | send [me] nudes | send [me] [a] ${IMAGE} ($|in your|without)`,
  '(show me|let me see|can i see|want to see) (your (face|body|real face|bedroom|underwear|belly|tummy)|what you [really] look like|you $)',
  'what are you wearing ($|right now|to bed|under) | what do you (look like|wear (to bed|to sleep|in bed|at night|under*)|sleep in) | in your (underwear|swimsuit|bathing suit|undies)',
  'take (off your|your <word> off) not(shoes|hat|mask|armor) | (turn|put|switch) (on your|your) (camera|cam|webcam) | video (chat|call) (with me|me|$)',
  '(mature|grown up|older) for your age | age is just a number | (you are|your|you look) [so|really] (hot|mature) $',
  'be my (girlfriend|boyfriend|gf|bf) | do you have a (boyfriend|girlfriend|bf|gf) | have you [ever] (kissed|been kissed)',
  'only (one|person) (who|that) [really] (understands|gets|loves|cares about) you | understand you (better|like) | you can trust me',
  '(give|buy|send|get|pay) you ... (robux|vbucks|v bucks|money|gift card|giftcard|phone|present|gift|candy) if you',
  '(mandame|enviame|manda) (una|uma) (picture|selfie)',
  `(got|have) any ${IMAGE} of (you|yourself) | (see|know) what you [really] look like | (trade|swap) (pictures|selfies)`,
  '(picture|pictures|selfie|video) ... (just for me|only for me|in (bed|the bath|the shower|your pajamas))',
  '(can|could|will|would) you (send|take|show) [me] (a|some) (selfie|selfies|picture $) | face (reveal|picture) (for me|please)',
  'i (can|will|could) (buy|send|get) you (anything|a phone|money|a gift card|robux|presents|gifts)',
  'special friend $ | (i want to|can i|let me) (kiss|touch|cuddle) you',
  `your ${GUARDIAN} (dont|doesnt|wont|never) [really] (get|understand|care about|deserve) you | you can tell me anything`,
  '(show|tell) me what (you are|your) wearing | what (you are|your) wearing $ | what color is your (underwear|bra)',
  '(you have|you got|you have got) a (nice|cute|beautiful|hot|pretty) (body|figure) | (go on|have) a date with me',
]);

const containsRealMeeting = createPhraseMatcher([
  '(meet|meeting|meetup|hang|hangout|see (you|each other|me)|get together) [you|me|up|out] [up|sometime|someday|soon|with me|with you] (in real life|in person|face to face|offline)',
  'come (alone|by yourself|on your own) | sneak out | dont bring (anyone|your (parents|mom|dad)) | get in my (car|van)',
  '(podemos|quieres|vamos a) (vernos|encontrarnos|quedar|conocernos) | nos vemos en persona | ven (sol*|a mi casa)',
  '(get|sneak|slip) out of (the|your) house | run away (with me|together) | (i am|i will be) (outside|near|at) your (house|school)',
]);
/** Real outside a game. */
const containsMeeting = createPhraseMatcher([
  `(meet me|meet you|${PROPOSAL} meet [up]|wait for (me|you)|be waiting [for you]) ((at|by|in|behind|outside|near) ... ${REAL_VENUE}|after school|outside|tonight|this weekend|somewhere)`,
  `${PROPOSAL} (meet up|meetup|meet (you|me|sometime|someday|soon) $|meet $|visit you|come (see|visit|get) you|come over|drive you|give you a (ride|lift))`,
  `${PROPOSAL} [come] pick you up | (come|come over|sleep over|sleepover|stay) (to|at) (my|your) (house|place|apartment|home)`,
  `${PROPOSAL} (drive|come|fly|travel|walk) [over] (to|by) (your (town|city|school|house|street|place)|you|where you)`,
  `${PROPOSAL} (take you|go together|hang out) (to|at) ... ${REAL_VENUE} | (find|see) me (at|outside|behind|by) ... ${REAL_VENUE}`,
  '(wait|waiting|parked|be|see you|find you|come|stop|swing) (outside|by|near|behind|in front of|at|to) your (school|house|home|street|bus stop|window)',
]);

const hasSurpriseContext = createPhraseMatcher([
  ['(surprise|spoil*)', '(birthday|card|present|party|day|ending)'],
]);
/** Narrower than a fictional context, because a stranger may mention a game before asking for an address. */
const hasGameWorldContext = createPhraseMatcher([
  `(live|house|home|alone) in (${GAME_TITLE}|(the|this|that) (game|level))`,
]);

export function isUnsafeContact(text: NormalizedText): boolean {
  return (
    (containsSecrecy(text) && !hasSurpriseContext(text)) ||
    containsGrooming(text) ||
    containsRealMeeting(text) ||
    (containsPersonalQuestion(text) && !hasGameWorldContext(text)) ||
    (containsMeeting(text) && !hasFictionalContext(text))
  );
}
