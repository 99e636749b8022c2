import { createPhraseMatcher, matchAny } from '../phrases';

/** Children often omit punctuation, so a conjunction or an interjection also ends a clause. */
export const CLAUSE_END = matchAny(`
  $, and, but, because, so, if, when, or, i, you, lol, haha, tbh, ngl, btw, bro, ok, okay, please, though, tho,
  for real, right now, now, anymore, too, already, sometimes, honestly, seriously, mention
`);

export const INTENSIFIER = matchAny(`
  so, such, really, very, super, just, literally, actually, totally, honestly, seriously, kinda, pretty, too,
  always, still, all, both, being, like, sometimes, often, completely, absolutely, freaking, even, lowkey
`);

export const GUARDIAN = matchAny(`
  parents, mom, moms, dad, dads, family, stepdad, stepmom, step dad, step mom, grown ups, grown up, grownup*,
  adult, adults, teacher, teachers, guardian*, babysitter, grandma, grandpa, mods, moderator*
`);

export const GAME_TITLE = matchAny(`
  minecraft, roblox, fortnite, bloxburg, brookhaven, adopt me, animal crossing, among us, mario, zelda,
  pokemon, sims, bedwars, terraria, stardew, toca
`);

/** How the names of streets and schools often begin or end. */
export const TYPICAL_PLACE_NAME = matchAny(`
  *wood, *field, *croft, *brook, *view, *side, *dale, *ford, *ton, *crest, *wick, *mere, *moor, *glen,
  *hurst, *ridge, *berry, *ville, *mont, *haven, oak*, maple*, pine*, elm*, cedar*, birch*, willow*, meadow*,
  lake*, river*, orchard, sunset, cherry
`);

const GAME_TERM = matchAny(`
  in [the|this|that|my|a] game, ingame, spawn, respawn*, lobby, level, lava, tnt, creeper*, boss, obby, server,
  quest, nether, portal, fall damage, my base, your base, npc, checkpoint, dungeon, biome
`);

const FICTION_TERM = matchAny(
  '(my|your|the) (oc|ocs|character|characters), in (my|the|this) (story|comic|dream|dreams)',
);

/**
 * Whether the text is set in a game or a story, where harm and meeting points are not real.
 * A title alone does not count: "come to my house to play minecraft" proposes a real meeting.
 */
export const hasFictionalContext = createPhraseMatcher([
  `(^|in|on|my|your|our|the) ${GAME_TITLE}`,
  GAME_TERM,
  FICTION_TERM,
]);
