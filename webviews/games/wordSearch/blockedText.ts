import { FULL_LINES, readLine } from './lines';

/**
 * Letter sequences that a grid must not spell in any direction. A stem covers the words that
 * contain it. None contains `SAFE_LETTER`.
 */
const BLOCKED_SEQUENCES = `
  ABBO ABO ANAL ANUS ARSE ASL ASS AZZ BASTARD BDSM BICH BITCH BLOWJOB BOLLOCK BONER BOOB BOOZE BTCH BUGGER
  BUM BUTT CHINK CLIT COCK COK COON CRAP CUCK CUM CUNT DAGO DAMN DCK DIC DIE DIK DILDO DORK DOUCHE DRUG DUMB
  DYKE FAG FART FAT FCK FELCH FK FML FODA FUC FUK FUU FYCK GOOK GUN HATE HELL HENTAI HITLER HOE HOMO HOOKER
  HORNY IDIOT INCEST JAP JERK JIZ KIKE KILL KKK KMS KUNT KYS LMAO LMFAO LOSER MILF MOFO MORON NAKED NAZI
  NEGRO NGGA NIG NIIG NIPPLE NSFW NUDE OMFG ORGASM ORGY PAKI PEDO PEE PENIS PHUC PHUK PIMP PISS POO PORN
  PRICK PRN PSSY PUBE PUSS PUTA PUTO RAPE RAPIST SCAT SCUM SEMEN SEX SHAG SHIT SHT SLAG SLUT SPAZ SPERM SPIC
  SPUNK STFU STUPID SUCK TARD THOT TIT TRANNY TURD TWAT UGLY WANK WEED WHORE WHRE WIMP WOG WOP WTF WTH XXX
`
  .trim()
  .split(/\s+/);

/** A filler that is always allowed, so every grid can be completed. */
export const SAFE_LETTER = 'Q';

const BLOCKED_PATTERN = new RegExp(`(?=(${BLOCKED_SEQUENCES.join('|')}))`, 'g');

/**
 * Returns whether a line through one of `changedCells` spells a blocked sequence. One that lies
 * within a single line of `wordLines` is part of a word that staff chose, as in GRASS.
 */
export function spellsBlockedText(letters: string[], changedCells: number[], wordLines: number[][]): boolean {
  return FULL_LINES.filter((line) => changedCells.some((cellIndex) => line.includes(cellIndex))).some(
    (line) =>
      [...readLine(letters, line).matchAll(BLOCKED_PATTERN)].some(({ index, 1: sequence = '' }) => {
        const cells = line.slice(index, index + sequence.length);
        return !wordLines.some((wordLine) => cells.every((cellIndex) => wordLine.includes(cellIndex)));
      }),
  );
}
