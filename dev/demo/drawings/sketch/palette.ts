export const INK = '#2B2140';
export const WHITE = '#FFFFFF';
export const CREAM = '#FFF6E3';
export const RED = '#F2484B';
export const ORANGE = '#FF8C42';
export const YELLOW = '#FFD23F';
export const LIME = '#A5DE5B';
export const GREEN = '#45C07A';
export const FOREST = '#23865F';
export const MINT = '#7BF0D2';
export const BLUE = '#44B0F7';
export const INDIGO = '#5578F5';
export const NAVY = '#1F1B54';
export const VIOLET = '#9B6BEF';
export const PINK = '#FF6B9D';
export const BLUSH = '#FFA9BE';
export const BROWN = '#8A5636';

const PARTY_COLORS = [PINK, YELLOW, BLUE, GREEN, ORANGE, VIOLET];

/** Returns the color at `index`, wrapping around the end of `colors`. */
export function getColor(index: number, colors: string[] = PARTY_COLORS): string {
  return colors[index % colors.length] ?? INK;
}
