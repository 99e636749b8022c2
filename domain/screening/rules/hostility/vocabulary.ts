import { matchAny } from '../../phrases';
import { INTENSIFIER } from '../../vocabulary/sharedPhrases';

export const HARSH_ADJECTIVE = matchAny(`
  stupid, dumb, ugly, worthless, useless, pathetic, hideous, brainless, talentless, ugliest, dumbest,
  stupidest
`);
export const INSULTING_ADJECTIVE = matchAny(`
  ${HARSH_ADJECTIVE}, fat, annoying, disgusting, gross, lame,
  braindead, brain dead, untalented, smelly, stinky, cringe, cringy, trash, garbage, rubbish, awful,
  terrible, horrible, nasty, fattest, lamest, worst, idiotic, fugly, hopeless,
  unwanted, embarrassing, gay, obese, repulsive
`);
/** Insults even as a bare form of address. */
export const INSULTING_NOUN = matchAny(`
  idiot, idiots, moron, morons, loser, losers, dummy, dumbo, weirdo, freak, crybaby, cry baby, fatty,
  fatso, imbecile, dimwit, nitwit, jerk, scumbag, dork, wimp, butthead, dumbhead, poopyhead, lowlife
`);
export const MODIFIERS = `{${INTENSIFIER}|a|an|the|most|biggest|big|little|total|complete|absolute|huge|as}`;
export const READERS_ATTRIBUTE = matchAny(`
  your [new|whole] (art|artwork|drawing|drawings|picture|pictures|painting|post|posts|video|videos|face|hair|voice),
  your (oc|avatar|comic|animation|work|style|mom|dad|family|teeth|selfie|outfit|idea|ideas|story|song|stuff|profile)
`);
