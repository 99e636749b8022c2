import type { ReactNode } from 'react';

import { GifImage, StickerImage } from '@/components/artwork/ItemImages';
import type { MessageContent } from '@/domain/messages/schema';

/** The sticker or GIF of `content`. Fills its parent. */
export function MessagePicture({ content: { stickerId, gifId } }: { content: MessageContent }): ReactNode {
  if (stickerId) return <StickerImage stickerId={stickerId} />;
  return gifId && <GifImage gifId={gifId} />;
}
