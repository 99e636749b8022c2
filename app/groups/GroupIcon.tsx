import type { ReactNode } from 'react';

import { PictureCircle } from '@/components/ui/PictureCircle';
import { GROUP_ICON_TINTS, type GroupIconId } from '@/domain/groups/icons';

export function GroupIcon({ iconId, size }: { iconId: GroupIconId; size: number }): ReactNode {
  return <PictureCircle pictureId={iconId} tint={GROUP_ICON_TINTS[iconId]} size={size} />;
}
