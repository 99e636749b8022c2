import type { NormalizedText } from '../normalizeText';
import { collapseDuplicatesTransformer, DataSet, englishDataset, RegExpMatcher } from '../obscenity';
import { createPhraseMatcher, matchAny } from '../phrases';

/** Entries of the library that children mostly use harmlessly: a color in Spanish, a bird, "shoo". */
const EXCLUDED_LIBRARY_WORDS = ['negro', 'tit', 'scat', 'chink', 'abo', 'abeed'];
const HARMLESS_TERMS = `
  pussy willow, pussywillow, pussycat, pussy cat, cockpit, cocker, cock a doodle, cocked, moby dick,
  dickinson, dicker, dick grayson, dick van, shiitake, shih, shitzu, shit zu, assort, assy, cumin, cumquat, cumple,
  booby, booboo, rapped, rapeseed, annal, analise, retardant, cofagrigus, fagus, fuku, flick, pissarro,
  arsenal, wankel, annus, octopussy, en retard, sexton, tofu, mishit
`;

const ENGLISH_SWEARING = matchAny(`
  wtf, wtaf, wth, stfu, gtfo, lmfao, lmao, omfg, ffs, fml, mf, mofo, af $, damn, damnit, dammit, goddamn*,
  crap, bullcrap, crappy, dumbass*, jackass*, badass, fatass, smartass, kickass, azz, a55, 5hit, ahole, biatch,
  biotch, beotch, btch, bish, sht, shyt, shiz, bullshi*, *shithead, *shitt*, phuck*, phuk*, fuq*, fvck*,
  fcuk*, fack, effing, douche*, tits, titties, bugger, tosser, bellend, skank, thot, horny not(toad*|lizard*), nudes, milf,
  screw you, screw off, (f|eff) (you|off|this|that), (what|shut) the (f|eff), effed, shite, arsehole,
  (the|to|bloody|as) hell, hell (no|yeah|yes), (this|that|it) is bs
`);
const OTHER_LANGUAGE_SWEARING = matchAny(`
  mierda, puta, putas, puto, pendej*, cabron*, joder, jodete, chinga*, verga, gilipollas, culero, carajo,
  maricon, hdp, merda, porra, caralho, foda, merde, putain, connard, salope, scheisse
`);

const containsListedSwearing = createPhraseMatcher([
  ENGLISH_SWEARING,
  OTHER_LANGUAGE_SWEARING,
  `(your|are|is) [such] a (hoe|pos|ho) ($|lol)`,
  'sh it | shi t | bi tch | bit ch | fuc k | f uck',
]);

/** A swear word with symbols for its letters, or the middle-finger emoji. */
const MASKED_SWEARING = [
  /(?:\b|mother)(?:f[*#@%$]{1,3}(?:c?k|ing|er)|fu[*#@%]{1,2})/,
  /\b(?:sh?[*#%]{1,2}t|b[*#%]{1,4}t?c?h|d[*#]{1,2}c?k|c[*#]nt)/,
  /\b[fsba]h?[*#]{2}/,
  /(?<!\w)@(?:ss\b|sshole|\$\$)/,
  /🖕/,
];

let matcher: InstanceType<typeof RegExpMatcher> | undefined;

/** Omits the library's leetspeak transformer, which reads "level 455" as a swear word. */
function createMatcher(): InstanceType<typeof RegExpMatcher> {
  const { blacklistedTerms, whitelistedTerms = [] } = new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => EXCLUDED_LIBRARY_WORDS.includes(metadata?.originalWord ?? ''))
    .build();
  const customThresholds = new Map([...'beolsg'].map((letter) => [letter, 2]));
  return new RegExpMatcher({
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...HARMLESS_TERMS.trim().split(/,\s+/)],
    blacklistMatcherTransformers: [collapseDuplicatesTransformer({ defaultThreshold: 1, customThresholds })],
  });
}

export function containsProfanity(text: NormalizedText): boolean {
  matcher ??= createMatcher();
  const mentions = text.characters.match(/@[a-z]+/g) ?? [];
  return (
    MASKED_SWEARING.some((pattern) => pattern.test(text.characters)) ||
    containsListedSwearing(text) ||
    matcher.hasMatch([text.words.toLowerCase(), ...mentions].join(' '))
  );
}
