import { getGifLabel, GIF_IDS, type GifId } from '../gifs';
import { getPictureLabel, STICKER_PACKS, type StickerId, type StickerPackId } from '../pictures';

export const STICKER_PACK_IDS = Object.keys(STICKER_PACKS) as StickerPackId[];

/** Words that a child may type and the sticker's own name lacks. */
const SYNONYMS: Partial<Record<StickerId, string>> = {
  cat: 'kitten kitty',
  dog: 'puppy',
  rabbit: 'bunny',
  horse: 'pony',
  trex: 'dinosaur t rex',
  owl: 'bird',
  parrot: 'bird',
  chick: 'bird chicken',
  eagle: 'bird',
  duck: 'bird',
  rose: 'flower',
  tulip: 'flower',
  blossom: 'flower',
  smile: 'happy',
  grin: 'happy',
  laugh: 'happy funny',
  heart: 'love',
  gift: 'present',
  crown: 'king queen princess',
  rocket: 'spaceship',
  flyingSaucer: 'ufo',
  donut: 'doughnut',
  gem: 'diamond',
  bicycle: 'bike',
};

export function getPackStickerIds(packId: StickerPackId): StickerId[] {
  return Object.keys(STICKER_PACKS[packId]) as StickerId[];
}

function splitWords(text: string): string[] {
  const unaccented = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return unaccented.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

function matchesWords(text: string, queryWords: string[]): boolean {
  const joinedText = splitWords(text).join('');
  return queryWords.every((word) => joinedText.includes(word.length > 3 ? word.replace(/s$/, '') : word));
}

/** Returns the stickers whose name, synonym or pack holds each word of `query`; matches by name come first. */
export function searchStickers(query: string): StickerId[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];
  const stickers = STICKER_PACK_IDS.flatMap((packId) =>
    getPackStickerIds(packId).map((id) => ({ id, packId, name: getPictureLabel(id) })),
  );
  const matches = [
    ...stickers.filter(({ name }) => name.startsWith(queryWords.join(' '))),
    ...stickers.filter(({ name }) => matchesWords(name, queryWords)),
    ...stickers.filter(({ id, name }) => matchesWords(`${name} ${SYNONYMS[id] ?? ''}`, queryWords)),
    ...stickers.filter(({ packId }) => packId.startsWith(queryWords.join(' '))),
  ];
  return [...new Set(matches.map(({ id }) => id))];
}

export function searchGifs(query: string): GifId[] {
  const queryWords = splitWords(query);
  return queryWords.length === 0 ? [] : GIF_IDS.filter((id) => matchesWords(getGifLabel(id), queryWords));
}
