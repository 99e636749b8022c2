// Drafts for tests that have no backend.
import { createEmptyArtwork } from '@/domain/artwork/schema';
import { buildDraft, writeDraft } from '@/services/drafts';

export const SAMPLE_ARTWORK = {
  ...createEmptyArtwork(),
  strokes: [{ tool: 'pen', color: '#112233', size: 10, isMirrored: false, points: [5, 5, 90, 90] }],
};

/** Stores a drawing of the sample account, as an earlier launch would have, and returns its draft. */
export function storeDraft(fileStore, { artwork = SAMPLE_ARTWORK, photoUri = null, ...fields } = {}) {
  const draft = { ...buildDraft('koala', 'art'), ...fields };
  return writeDraft(fileStore, draft, () => draft, { artwork, photoUri });
}
