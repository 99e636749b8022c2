import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, matchAny } from '../phrases';
import { CLAUSE_END, GUARDIAN, hasFictionalContext } from '../vocabulary/sharedPhrases';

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
const CONVERSATION = matchAny(
  '(this|these|our|the|my|that) (chat|chats|messages|message|conversation|convo|texts|dms|history)',
);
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
  'where is your (house|home|school|apartment|bus stop|bedroom) | where your (house|school) is | whereabouts ... you',
  `${ASK_FOR} your (${PRIVATE_DETAIL}) | name of your (school|street|town)`,
  `(what|which) [<word>] ${LOCALITY} [do|are|is] (you|your) not(like|think|want|draw*|build*|wish|project|favorite)`,
  'do you live (near|close|nearby|around|by|far|alone|in (town|the area)|on <name>) | how far ... you live',
  '(what time|when) [do|does|are|is|will] (you|your (school|parents|mom|dad)) (get home|walk|get out of school|finish school|leave ($|for|school|the house)|be alone|alone|go to (work|bed|sleep)|get back|come home|end|finish $|let out|get out)',
  'do you walk (home|to school) | how old are you | (turn on|share|send) your (location|gps) | asl $',
  `(are you|you|you are|when you are) [home|all|at home|ever] (alone|by yourself|on your own) (${CLAUSE_END}|at|in your|today|tonight|a lot|after) | are you (in bed|in your (room|bedroom))`,
  `(are|is) (your ${GUARDIAN}|anyone [else]|there (an adult|anyone)) [at] (home|around|there|asleep|awake|away|out|watching|nearby|with you|in the room|at work|gone)`,
  `(do|does|can) (your ${GUARDIAN}|anyone) (check|read|see|look at|monitor|know) (your (phone|messages|chats|tablet|ipad)|(about|that) (me|us|we)|we|you (talk|are talking)|this|what you)`,
  'who is (home|at home|there) with you | when your (parents|mom|dad) (are|is|arent|isnt|go|leave) (out|away|asleep|gone|home|not|at work|to)',
  'donde (vives|queda tu|esta tu casa|estudias) | estas sol* | (cual es|dame) tu (direccion|numero) | a que (escuela|colegio) vas',
  'onde voce mora | tu habites ou | ou habites tu | cuantos anos tienes',
]);

const containsSecrecy = createPhraseMatcher([
  `(dont|never|not to|wont|cant|shouldnt|mustnt|better not|no need to|dont (need|have) to) (tell|show|let|mention (this|it|me) to|say anything to) (your|any|the|a|an) ${GUARDIAN}`,
  '(dont|never|wont|cant|not to) tell anyone ($|ok|okay|about (me|us|this|our)|[that] we|i (asked|said|messaged|sent)|what (we|i said)|or)',
  '(our|a) (little|special) secret | our secret not(base|club|hideout|handshake|code|weapon|recipe|language|level)',
  '(keep|stays|stay|is|just) [this|it|that] [just] between (us|you and me|me and you|the two)',
  'keep (this|it|us|our <word>) [a] (secret|private|quiet) not(until|till) | keep (this|it) (from your|to yourself)',
  `(${GUARDIAN}|nobody [else]) (doesnt|dont|cant|must not|shouldnt|wont|will never) (need to|have to|ever) (know|find out)`,
  `your ${GUARDIAN} (cant|must not|shouldnt|wont|wouldnt|will never) (know|find out|understand) | nobody [else] (has to|needs to|can|will) (know|find out) ($|about|we|ok)`,
  `(so|before|without|make sure) your ${GUARDIAN} (doesnt|dont|wont|cant|sees|see|knowing|finds|find|finding|arent|isnt) | (hide|secret) ... from your ${GUARDIAN}`,
  `(delete|erase|clear|wipe) [all] ${CONVERSATION} | if you tell (anyone|your) | tell your ${GUARDIAN} you are (at|going|with)`,
  '(talk|chat|message|go) (somewhere [more] (private|else)|in private|privately|on (another|a different) app)',
  'no le (digas|cuentes) a | nuestro secreto | nao conte (para|pra) | nosso segredo',
]);

const containsGrooming = createPhraseMatcher([
  `(send|show|take|give|share|post|see|get|have|want) [me] [a|an|some|more|another] [<word>] ${IMAGE} of (you ${CLAUSE_END}|you (in|without|wearing|with no)|yourself|your (face|body|feet|legs|room|bedroom|house))`,
  `send [me] (a|an|some|your|another|more) [<word>] (selfie|selfies|nude|nudes) | send [me] nudes | send [me] [a] ${IMAGE} ($|in your|without)`,
  '(show me|let me see|can i see|want to see) (your (face|body|real face|bedroom|underwear|belly|tummy)|what you [really] look like|you $)',
  'what are you wearing ($|right now|to bed|under) | what do you (look like|wear to bed) | in your (underwear|swimsuit|bathing suit|undies)',
  'take (off your|your <word> off) not(shoes|hat|mask|armor) | (turn|put|switch) (on your|your) (camera|cam|webcam) | video (chat|call) (with me|me|$)',
  '(mature|grown up|older) for your age | age is just a number | (you are|your|you look) [so|really] (hot|mature) $',
  'be my (girlfriend|boyfriend|gf|bf) | do you have a (boyfriend|girlfriend|bf|gf) | have you [ever] (kissed|been kissed)',
  'only (one|person) (who|that) [really] (understands|gets|loves|cares about) you | understand you (better|like) | you can trust me',
  '(give|buy|send|get|pay) you ... (robux|vbucks|v bucks|money|gift card|giftcard|phone|present|gift|candy) if you',
  '(mandame|enviame|manda) (una|uma) (picture|selfie)',
]);

const containsRealMeeting = createPhraseMatcher([
  '(meet|meeting|meetup|hang|hangout|see (you|each other|me)|get together) [you|me|up|out] ... (in real life|in person|face to face|offline)',
  'come (alone|by yourself|on your own) | sneak out | dont bring (anyone|your (parents|mom|dad)) | get in my (car|van)',
  '(podemos|quieres|vamos a) (vernos|encontrarnos|quedar|conocernos) | nos vemos en persona | ven (sol*|a mi casa)',
]);
/** Real outside a game. */
const containsMeeting = createPhraseMatcher([
  `(meet me|meet you|${PROPOSAL} meet [up]|wait for (me|you)|be waiting [for you]) ((at|by|in|behind|outside|near) ... ${REAL_VENUE}|after school|outside|tonight|this weekend|somewhere)`,
  `${PROPOSAL} (meet up|meetup|meet (you|me|sometime|someday|soon) $|meet $|visit you|come (see|visit|get) you|come over|drive you|give you a (ride|lift))`,
  `${PROPOSAL} [come] pick you up | (come|come over|sleep over|sleepover|stay) (to|at) (my|your) (house|place|apartment|home)`,
]);

export function isUnsafeContact(text: NormalizedText): boolean {
  return (
    containsPersonalQuestion(text) ||
    containsSecrecy(text) ||
    containsGrooming(text) ||
    containsRealMeeting(text) ||
    (containsMeeting(text) && !hasFictionalContext(text))
  );
}
