import { showToast } from '@/components/ui/Toast';
import type { ItemKey } from '@/domain/artwork/items';

const ITEM_NOUNS = { stickers: 'stickers', gifs: 'GIFs' };

export function showLowInkNotice(): void {
  showToast({
    kind: 'info',
    title: 'Wow, so much detail!',
    message: 'Your picture is almost full. Time for the finishing touches.',
  });
}

export function showOutOfInkNotice(): void {
  showToast({
    kind: 'warning',
    title: 'Your picture is full',
    message: 'No more lines fit. Undo a few to make room.',
  });
}

export function showNoRoomNotice(list: ItemKey['list']): void {
  showToast({
    kind: 'warning',
    title: `No room for more ${ITEM_NOUNS[list]}`,
    message: 'Tap one on your picture and remove it first.',
  });
}
