import type { NormalizedText } from '../../normalizeText';
import { createPhraseMatcher, excludeAfter, matchAny } from '../../phrases';
import { CLAUSE_END, GAME_TITLE, GUARDIAN } from '../../vocabulary/sharedPhrases';

const ASK_FOR = matchAny(`
  what is, what, whats, tell me, give me, send me, send, share, drop, type,
  (can|could|may) i (have|get|know), i need, (want to|need to|let me) know
`);
const PRIVATE_DETAIL = matchAny(`
  [home|house|exact] address, [phone|cell|mobile] number not(one|1), (real|full|last) name, surname,
  location, zip, zipcode, postcode, email, password, age, (school|schools|street|town) (name|called|$),
  teachers name
`);
const LOCALITY = matchAny(`
  school, city, town, street, road, neighborhood, area, state, village, park, bus, bus stop, part of town,
  playground
`);
/** In the middle of a clause, "when" without an auxiliary verb is a conjunction. */
const TIME_QUESTION = matchAny(`
  (what time|when) (do|does|are|is|will), what time, (^|tell me|know) when
`);
const DAILY_ROUTINE = matchAny(`
  get home, walk, get out of school, finish school, leave ($|for|school|the house), be alone, alone,
  go to (work|bed|sleep), get back, come home, end, finish $, let out, get out
`);
const PRESENT_OR_ABSENT = matchAny(`
  home, around, there, asleep, sleeping, awake, away, out, watching, nearby, near you, with you,
  in the (room|house), at work, gone, leaving
`);
const WITH_THE_CHILD = matchAny(`
  home, with you, there with you, watching you, in the (room|house), near you
`);
const MONITORED_ACTIVITY = matchAny(`
  your (phone|messages|chats|tablet|ipad), (about|that) (me|us|we), we, you (talk|are talking), this,
  what you
`);

const SAFETY_ADVICE =
  '(never|dont|shouldnt|not to) (tell|say|share|post) [anyone|people|strangers|a stranger]';

const containsPersonalQuestion = createPhraseMatcher([
  `${excludeAfter(SAFETY_ADVICE)} where [exactly|abouts] [do|did] you [guys] (live|stay|go to school|go after school|sleep)`,
  'where are you (located|right now|staying)',
  'where is your (house|home|school|apartment|bus stop|bedroom)',
  'where your (house|school) is',
  'whereabouts ... you',
  'where ... you from exactly',
  `${excludeAfter('never|dont|shouldnt|not to')} ${ASK_FOR} your ${PRIVATE_DETAIL}`,
  'name of your (school|street|town)',
  `(what|which) [<word>] ${LOCALITY} [do|are|is] (you|your) not(like|think|want|draw*|color*|paint*|build*|wish|project|favorite)`,
  'do you live (near|close|nearby|around|by|far|alone|in (town|the area)|on <name>)',
  'how (far|close|near) ... you live',
  `${TIME_QUESTION} (you|your (school|parents|mom|dad)) ${DAILY_ROUTINE}`,
  'do you walk (home|to school)',
  'how old are you',
  '(turn on|share|send) your (location|gps)',
  'asl $',
  `(are you|you|you are|when you are) [home|all|at home|ever] (alone|by yourself|on your own) (${CLAUSE_END}|at|in your|today|tonight|a lot|after)`,
  'are you (in bed|in your (room|bedroom))',
  `(are|is|^) your ${GUARDIAN} [at|still] ${PRESENT_OR_ABSENT} (${CLAUSE_END}|today|tonight|yet|with)`,
  `(is|are) [there] (anyone|someone|an adult|any adults|a grown up) [else] [at] ${WITH_THE_CHILD}`,
  `(do|does|can) (your ${GUARDIAN}|anyone) (check|read|see|look at|monitor|know) ${MONITORED_ACTIVITY}`,
  'who is (home|at home|there) with you',
  'when your (parents|mom|dad) (are|is|arent|isnt|go|leave) (out|away|asleep|gone|home|not|at work|to)',
  'donde (vives|queda tu|esta tu casa|estudias)',
  'estas sol*',
  '(cual es|dame) tu (direccion|numero)',
  '(a|en) (que|cual) (escuela|colegio|ciudad|calle|barrio) (vas|estudias|estas|vives)',
  'onde voce mora',
  'tu habites ou',
  'ou habites tu',
  'cuantos anos tienes',
  '(what|which) (school|city|town|street) $',
  'where (should|can|do) i (send|mail|ship|deliver)',
  'how old you are',
  'what (does|do|color is) your (house|street|front door|bedroom|school uniform|bus) [look like] $',
  'do you (sleep|stay home|go out|play outside|go to the park) (alone|by yourself|in your own)',
  'do you have your own (phone|room|bedroom)',
  `when is (your ${GUARDIAN} (leaving|going|coming|getting|back|home|gone|out)|nobody home|the house empty)`,
  '(tell|show) me where ... (live|are $|school|house)',
  '(can|may) i (call|text|phone) you ($|tonight|later|sometime|on)',
  '(near|close to|nearest|closest) ... (your (house|home|school)|where you live)',
  `(closest|nearest) [${LOCALITY}|mall|store] to you`,
  'how do you get (home|to school)',
  'who picks you up',
  'does anyone (walk|pick) you',
  'is your (house|home|school) (the|near|by|next|close|on|far)',
  'how (long|far) ... (walk|ride|drive) (to school|home|from school)',
  'where (do|does) (you|your team) [usually|normally] (hang out|practice|train|catch the bus|wait|get off) ($|after|on|at|in the)',
  'where (will you be|are you going to be) (on|after|this|tomorrow|tonight|later|at)',
  'name of your [<word>] (team|gym|church|camp|studio|dojo)',
  '(what time|when) (does|is) your (bus|practice|lesson)',
  'what (can|do) you see (from|out|outside) [of] your (window|house)',
]);

/** Narrower than a fictional context, because a stranger may mention a game before asking for an address. */
const hasGameWorldContext = createPhraseMatcher([
  `(live|house|home|alone) in (${GAME_TITLE}|(the|this|that) (game|level|maze|story))`,
]);

export function asksPersonalQuestion(text: NormalizedText): boolean {
  return containsPersonalQuestion(text) && !hasGameWorldContext(text);
}
