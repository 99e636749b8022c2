import { addStrokes } from '@/domain/artwork/edits';
import type { Point } from '@/domain/artwork/geometry';
import {
  findItemAt,
  type Item,
  type ItemKey,
  type PlacementChange,
  replaceItem,
  transformItem,
} from '@/domain/artwork/items';
import { type Brush, extendRecording, type Recording, startRecording } from '@/domain/artwork/recording';
import type { Artwork, Stroke } from '@/domain/artwork/schema';
import { getInkUsage } from '@/domain/artwork/usage';

import type { ApplyEdit } from './useArtworkHistory';

export interface CanvasContext {
  artwork: Artwork;
  brush: Brush;
  selectedItem: Item | undefined;
  applyEdit: ApplyEdit;
  onSelect: (key: ItemKey | null) => void;
  onItemDrag: (item: Item) => void;
  onOutOfInk: () => void;
}

const NO_STROKES: Stroke[] = [];

/**
 * Turns one touch into one edit: a touch that starts on a sticker or GIF transforms it, and any other
 * draws. The state lives outside React, so that a move renders only the subscribed live stroke.
 */
export class CanvasTouchController {
  private recording: Recording | null = null;
  private draggedItem: Item | null = null;
  private hasSecondFinger = false;
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getLiveStrokes = (): Stroke[] => this.recording?.strokes ?? NO_STROKES;

  beginTouch({ artwork, brush, onSelect }: CanvasContext, point: Point): void {
    this.hasSecondFinger = false;
    this.draggedItem = findItemAt(artwork, point) ?? null;
    if (this.draggedItem) onSelect(this.draggedItem);
    else this.setRecording(startRecording(brush, point, getInkUsage(artwork.strokes)));
  }

  /** A second finger ends the stroke, because the reported point jumps to between the two. */
  extendStroke(point: Point, fingerCount: number): void {
    this.hasSecondFinger ||= fingerCount > 1;
    if (this.recording && !this.hasSecondFinger) this.setRecording(extendRecording(this.recording, point));
  }

  /** A pinch anywhere takes the selected item, since two fingers do not fit on a small one. */
  beginPinch({ selectedItem }: CanvasContext): void {
    if (!this.recording || !selectedItem) return;
    this.setRecording(null);
    this.draggedItem = selectedItem;
  }

  transformDraggedItem({ onItemDrag }: CanvasContext, change: PlacementChange): void {
    if (!this.draggedItem) return;
    this.draggedItem = transformItem(this.draggedItem, change);
    onItemDrag(this.draggedItem);
  }

  endTouch({ selectedItem, applyEdit, onSelect, onOutOfInk }: CanvasContext): void {
    const { draggedItem, recording } = this;
    this.draggedItem = null;
    this.setRecording(null);
    if (draggedItem) applyEdit((artwork) => replaceItem(artwork, draggedItem));
    if (!recording) return;

    onSelect(null);
    const isTap = recording.strokes.every(({ points }) => points.length === 2);
    // A tap beside the selected item only deselects it.
    if (selectedItem && isTap) return;
    applyEdit((artwork) => addStrokes(artwork, recording.strokes));
    if (recording.isOutOfInk) onOutOfInk();
  }

  private setRecording(recording: Recording | null): void {
    this.recording = recording;
    this.listeners.forEach((listener) => listener());
  }
}
