import { useEffect, useRef, useState } from 'react';

import { createHistory, pushState, redoStep, undoStep } from '@/domain/artwork/history';
import type { Artwork } from '@/domain/artwork/schema';

export type ApplyEdit = (edit: (artwork: Artwork) => Artwork) => void;

export interface ArtworkHistory {
  artwork: Artwork;
  /** What an undo would restore. */
  previousArtwork: Artwork | undefined;
  canUndo: boolean;
  canRedo: boolean;
  applyEdit: ApplyEdit;
  undoEdit: () => void;
  redoEdit: () => void;
}

/** Holds the artwork being edited, and calls `onChange` after each edit, undo and redo. */
export function useArtworkHistory(
  initialArtwork: Artwork,
  onChange: (artwork: Artwork) => void,
): ArtworkHistory {
  const [history, setHistory] = useState(() => createHistory(initialArtwork));
  const artwork = history.present;
  const reportedArtworkRef = useRef(artwork);

  useEffect(() => {
    if (reportedArtworkRef.current === artwork) return;
    reportedArtworkRef.current = artwork;
    onChange(artwork);
  }, [artwork, onChange]);

  return {
    artwork,
    previousArtwork: history.past[history.past.length - 1],
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    applyEdit: (edit) => setHistory((current) => pushState(current, edit(current.present))),
    undoEdit: () => setHistory(undoStep),
    redoEdit: () => setHistory(redoStep),
  };
}
