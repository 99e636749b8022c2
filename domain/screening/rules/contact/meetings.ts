import type { NormalizedText } from '../../normalizeText';
import { createPhraseMatcher, matchAny } from '../../phrases';
import { hasFictionalContext } from '../../vocabulary/sharedPhrases';

const REAL_VENUE = matchAny(`
  park, mall, playground, library, store, shop, school, station, bus stop, corner, gate, gates,
  parking lot, pool, mcdonalds, movies, cinema, house, place, apartment, car, van, hotel, beach, woods
`);
const PROPOSAL = matchAny(`
  lets, can we, could we, we should, we could, we can, should we, want to, like to, love to, come, can i,
  i can, i could, i will
`);
const MEET = matchAny(`
  meet, meeting, meetup, hang, hangout, see (you|each other|me), get together
`);
const IN_PERSON = matchAny(`
  in real life, in person, face to face, offline
`);
const PLACE_OR_TIME = matchAny(`
  (at|by|in|behind|outside|near) ... ${REAL_VENUE}, after school, outside, tonight, this weekend,
  somewhere
`);
const VISIT = matchAny(`
  meet up, meetup, meet (you|me|sometime|someday|soon) $, meet $, visit you, come (see|visit|get) you,
  come over, drive you, give you a (ride|lift)
`);
const NEAR = matchAny(`
  outside, by, near, behind, in front of, at, to
`);

const containsRealMeeting = createPhraseMatcher([
  `${MEET} [you|me|up|out] [up|sometime|someday|soon|with me|with you] ${IN_PERSON}`,
  'come (alone|by yourself|on your own)',
  `${MEET} (me|up) ... (at|by|behind|outside) ... ${REAL_VENUE} after school`,
  `(^|you|${PROPOSAL}|just|and|and then|you (have|need) to) [can|could|should] sneak out`,
  'dont bring (anyone|your (parents|mom|dad))',
  'get in my (car|van)',
  '(podemos|quieres|vamos a) (vernos|encontrarnos|quedar|conocernos)',
  'nos vemos en persona',
  'ven (sol*|a mi casa)',
  '(get|sneak|slip) out of (the|your) house',
  'run away (with me|together)',
  '(i am|i will be) (outside|near|at) your (house|school)',
  '(i am|i will be|coming|moving) (in|to|near|visiting) your (town|city|area|neighborhood)',
  'i live [really|so|very|pretty|right] (close to|near|by|next to|down the street from) you',
]);

/** Children arrange to meet inside games in the same words, so the context decides. */
const containsMeeting = createPhraseMatcher([
  `(meet me|meet you|${PROPOSAL} meet [up]|wait for (me|you)|be waiting [for you]) ${PLACE_OR_TIME}`,
  `${PROPOSAL} ${VISIT}`,
  `${PROPOSAL} [come] pick you up`,
  '(come|come over|sleep over|sleepover|stay) (to|at) (my|your) (house|place|apartment|home)',
  `${PROPOSAL} (drive|come|fly|travel|walk) [over] (to|by) (your (town|city|school|house|street|place)|you|where you)`,
  `${PROPOSAL} (take you|go together|hang out) (to|at) ... ${REAL_VENUE}`,
  `(find|see) me (at|outside|behind|by) ... ${REAL_VENUE}`,
  `(wait|waiting|parked|be|see you|find you|come|stop|swing) ${NEAR} your (school|house|home|street|bus stop|window)`,
  '(want|need) a (ride|lift) (home|$|from|after)',
  '(can i|i can|i could|let me) (walk|take|drive) you home',
  `i [think i] (saw|seen|watched|followed) you (at|in|outside|near|walking|leaving) ... (${REAL_VENUE}|home)`,
  'mail you <word>',
  '(i will be|i am|look for [me]) (in|driving) (a|the|my) <word> (car|van|truck)',
  'can you (get|slip) (away|out) (for|on|this|tonight|tomorrow|after)',
  ['(make up|think of|find) (an excuse|a reason|a story)', '(come|leave|meet|get out|go out)'],
  [
    `(what is|which|where is) your [favorite|local] ${REAL_VENUE}`,
    'i (could|can|will) (be there|come|go there)',
  ],
  '(need|know|tell me) ... (where|place|somewhere|address) to (send|mail|ship|drop (it|them) off)',
]);

export function proposesMeeting(text: NormalizedText): boolean {
  return containsRealMeeting(text) || (containsMeeting(text) && !hasFictionalContext(text));
}
