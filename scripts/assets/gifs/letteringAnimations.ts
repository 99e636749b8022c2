import sharp from 'sharp';

import { type Animation, COLORS, createImage, drawSparkles, getSine, placeSprite } from './animation';

const FONT_FILE = require.resolve('@expo-google-fonts/lexend/800ExtraBold/Lexend_800ExtraBold.ttf');
const FONT_SIZE = 200;
const MAX_WORD_WIDTH = 212;
const MAX_SCALE = 0.72;
const LETTER_SPACING = 10;
/** A dark outline inside a white one keeps a word readable on any drawing. */
const OUTLINE_FILTER = `
  <filter id="outline" filterUnits="userSpaceOnUse" x="0" y="0" width="256" height="256">
    <feGaussianBlur in="SourceAlpha" stdDeviation="4.5" result="blur"/>
    <feColorMatrix in="blur" values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 0 60 -0.6" result="outer"/>
    <feColorMatrix in="blur" values="0 0 0 0 .03  0 0 0 0 .015  0 0 0 0 .08  0 0 0 30 -3.6" result="inner"/>
    <feMerge><feMergeNode in="outer"/><feMergeNode in="inner"/><feMergeNode in="SourceGraphic"/></feMerge>
  </filter>`;

interface Glyph {
  sprite: string;
  width: number;
}

/** Supports capitals and "!", all of which stand on the baseline. */
async function renderGlyph(character: string, color: string): Promise<Glyph> {
  const text = `<span foreground="${color}">${character}</span>`;
  const { data, info } = await sharp({
    text: { text, font: `Lexend ExtraBold ${FONT_SIZE}`, fontfile: FONT_FILE, rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { sprite: createImage(data, info.width, info.height), width: info.width };
}

/** Returns an animation in which a wave runs through the letters of `word`. */
async function animateWord(word: string, colors: string[], tilt: number): Promise<Animation> {
  const glyphs = await Promise.all(
    [...word].map((character, index) =>
      renderGlyph(character, colors[index % colors.length] ?? COLORS.orange),
    ),
  );
  const wordWidth = sumAdvances(glyphs) - LETTER_SPACING;
  const scale = Math.min(MAX_SCALE, MAX_WORD_WIDTH / wordWidth);
  return (phase) => {
    const letters = glyphs.map(({ sprite, width }, index) => {
      const letterPhase = phase - index / (glyphs.length + 1);
      return placeSprite(sprite, {
        x: sumAdvances(glyphs.slice(0, index)) + (width - wordWidth) / 2,
        y: 22 * getSine(letterPhase),
        rotation: 5 * getSine(letterPhase + 0.25),
        squash: -0.04,
      });
    });
    const lettering = placeSprite(letters.join(''), { scale, rotation: tilt });
    return `${OUTLINE_FILTER}<g filter="url(#outline)">${lettering}</g>${drawSparkles(phase)}`;
  };
}

function sumAdvances(glyphs: Glyph[]): number {
  return glyphs.reduce((sum, glyph) => sum + glyph.width + LETTER_SPACING, 0);
}

type LetteringGifId = 'wow' | 'lol' | 'yay' | 'hi' | 'cool' | 'thanks' | 'goodGame';

export async function createLetteringAnimations(): Promise<Record<LetteringGifId, Animation>> {
  const { pink, orange, yellow, green, blue, violet } = COLORS;
  return {
    wow: await animateWord('WOW!', [pink, yellow, blue, green], -10),
    lol: await animateWord('LOL', [yellow, orange], 7),
    yay: await animateWord('YAY!', [green, yellow, pink, blue], -8),
    hi: await animateWord('HI!', [orange, yellow, pink], -6),
    cool: await animateWord('COOL!', [blue, green], -12),
    thanks: await animateWord('THANKS!', [pink, orange, yellow, green, blue, violet], -14),
    goodGame: await animateWord('GG', [violet, green], 6),
  };
}
