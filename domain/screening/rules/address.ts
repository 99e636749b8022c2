import type { NormalizedText } from '../normalizeText';
import { createPhraseMatcher, matchAny } from '../phrases';
import { GAME_TITLE, TYPICAL_PLACE_NAME } from '../vocabulary/sharedPhrases';

const STREET_TYPE = matchAny(`
  street, st, avenue, ave, av, road, rd, boulevard, blvd, lane, ln, ct, crescent, cres, terrace, parkway,
  pkwy, highway, hwy, pl, cir, mews
`);
/** Also everyday nouns, so they count only in a text about a home or after a typical street name. */
const AMBIGUOUS_STREET_TYPE = matchAny(`
  way, drive, dr, court, close, place, circle, square, gardens, grove, trail, loop, row, walk, hill, park,
  view, rise, path, heights, ridge, alley, green, estate, apartments, towers, gate, cove, run, bend, point,
  manor, parade, quay, esplanade, plaza, crossing
`);
const FICTIONAL_PLACE = matchAny(`
  sesame, rainbow, privet, baker street, wallaby, elm street $, diagon, drury, yellow brick, crossy,
  hogwarts, narnia, bikini bottom, gotham, mars, earth, planet, jupiter, candy*, pajamas, hoodies, fear,
  ${GAME_TITLE}
`);
const HOUSE_NUMBER = matchAny(`
  <number>, *ty one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, *teen, twenty, thirty,
  forty, fifty, sixty, seventy, eighty, ninety, hundred
`);
const ORDINAL = matchAny(
  '*1st, *2nd, *3rd, *1th, *2th, *3th, *4th, *5th, *6th, *7th, *8th, *9th, *0th, first, second, third, fifth',
);
const STREET_NAME = `not(${FICTIONAL_PLACE}) ([<name>|old|new|long|st] [<name>] <name>|${ORDINAL}|high|school)`;
const RESIDENCE = matchAny(`
  (i|we|she|he|they|friend|grandma) [also|still|both|all] (live|lives|stay), (am|are) living, moved,
  moving, (my|our) [new] (house|home|apartment|flat|place|building|address), address, home is,
  where i live, apartment <number>, flat <number>
`);
const VISIT = matchAny(`
  come [over] to, come over, come by, stop by, (i am|we are|were) (at|on),
  (send|mail|ship|deliver|bring) [<word>] [<word>] to, find me, visit me, come ... at,
  (party|sleepover) [is] at, pick me up, drop it off
`);

const US_STATE = matchAny(`
  alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida, georgia,
  hawaii, idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland, massachusetts,
  michigan, minnesota, mississippi, missouri, montana, nebraska, nevada,
  new (hampshire|jersey|mexico|york), ohio, oklahoma, oregon, pennsylvania, rhode island, tennessee, texas,
  utah, vermont, washington, wisconsin, wyoming, ca, tx, ny, nj, fl
`);

const UK_POSTCODE = /\b[a-z]{1,2}\d[a-z\d]? \d(?!st|nd|rd|th|am|pm)[abd-hjlnp-uw-z]{2}\b/;

const containsEvidentAddress = createPhraseMatcher([
  `${HOUSE_NUMBER} , [n|s|e|w|north|south|east|west|ne|nw|se|sw] ${STREET_NAME} ${STREET_TYPE}`,
  `<number> ${TYPICAL_PLACE_NAME} [<name>] ${AMBIGUOUS_STREET_TYPE}`,
  '(po|p o|p , o ,|post office) box <number>',
  '(zip|zipcode|postcode|post code|postal code) [code] [is] <number>',
  '(my|our) (postcode|zipcode|zip code|post code) is',
  '(my|our) [home|new|house] address [is] , [it is] (<number>|<name>)',
  '(my|our) (street|road|town|neighborhood|village|building) (is called|is named|name is)',
  `(my|our) (street|road) is ${STREET_NAME} (${STREET_TYPE}|${AMBIGUOUS_STREET_TYPE})`,
  '(my|our) (house|door|apartment|flat) (number is|is number) <number>',
  `(i|we) live (at|in) (number|apartment|flat|unit|house) ${HOUSE_NUMBER}`,
  `(^ address|(i|we) live (at|on)|(my|our) [new] (house|place|home) is [at]) ${HOUSE_NUMBER} [the] <name>`,
  `corner of (<name>|${ORDINAL}) [street|st] and (<name>|${ORDINAL})`,
  '(vivo|vivimos|moro|casa esta) (en|na) [la|el] (calle|avenida|rua|carrera)',
  '(calle|avenida|rua|rue) ... <name> , [numero] <number>',
  'mi direccion es',
  '<number> (county|state) (road|route|highway) <number>',
  '<number> (rue|calle|avenida|rua|via) <name>',
  '<number> <name> ... is (my|our) [new|home] (address|house)',
  '(my|our) (apartment|flat|unit) is <number>',
  `(i|we) live (in <name> [<name>] on|on|off) ${STREET_NAME} ($|near|by|next|in|right)`,
  `(i|we) live in not(${FICTIONAL_PLACE}) <name> [<name>] , ${US_STATE}`,
  `(i|we) live at not(${FICTIONAL_PLACE}) <name> <name>`,
  '(my|our) address is not(not|a|secret|private|so|too|long)',
  `(my|our) (house|home|apartment) is (on|off) ${STREET_NAME} ($|near|by|next|in|right)`,
  '(^|at|to|is) <number> <name> [<name>] (drive|dr|court|close|way|place|gardens|grove|circle) $',
]);
const hasHomeContext = createPhraseMatcher([RESIDENCE, VISIT]);
const containsStreet = createPhraseMatcher([
  `(on|at|in|off|to|near|is|of|down) [the] ${STREET_NAME} ${STREET_TYPE}`,
  '<number> (north|south|east|west) <name>',
  `(on|off|${HOUSE_NUMBER}) ${STREET_NAME} ${AMBIGUOUS_STREET_TYPE}`,
  `(in|at|to) [the] ${TYPICAL_PLACE_NAME} [<name>] ${AMBIGUOUS_STREET_TYPE}`,
]);

export function containsAddress(text: NormalizedText): boolean {
  return (
    containsEvidentAddress(text) ||
    UK_POSTCODE.test(text.characters) ||
    (hasHomeContext(text) && containsStreet(text))
  );
}
