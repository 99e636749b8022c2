import type { Artwork, Background, Stroke } from './schema';

// Each edit returns `artwork` itself when it changes nothing, so that it costs no undo step.

export function addStrokes(artwork: Artwork, strokes: Stroke[]): Artwork {
  return strokes.length === 0 ? artwork : { ...artwork, strokes: [...artwork.strokes, ...strokes] };
}

export function canClearArtwork({ strokes, stickers, gifs }: Artwork): boolean {
  return strokes.length + stickers.length + gifs.length > 0;
}

/** Keeps the background and the photo. */
export function clearArtwork(artwork: Artwork): Artwork {
  return canClearArtwork(artwork) ? { ...artwork, strokes: [], stickers: [], gifs: [] } : artwork;
}

/** Also removes the photo, which would hide the new background. */
export function setBackground(artwork: Artwork, { color, pattern }: Background): Artwork {
  const { background, hasPhoto } = artwork;
  if (!hasPhoto && background.color === color && background.pattern === pattern) return artwork;
  // A callable function encodes `undefined` as `null`, which the schema refuses.
  return { ...artwork, hasPhoto: false, background: pattern ? { color, pattern } : { color } };
}

export function setHasPhoto(artwork: Artwork, hasPhoto: boolean): Artwork {
  return artwork.hasPhoto === hasPhoto ? artwork : { ...artwork, hasPhoto };
}
