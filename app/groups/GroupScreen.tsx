import type { ReactNode } from 'react';

import type { ScreenProps } from '@/constants/routes';

import { GroupChat } from './chat/GroupChat';
import { GroupLoader } from './GroupLoader';

/** A member gets the chat, and anyone else the page with Join. */
export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
  return <GroupLoader groupId={route.params.groupId}>{(group) => <GroupChat group={group} />}</GroupLoader>;
}
