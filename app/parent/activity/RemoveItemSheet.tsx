import type { ReactNode } from 'react';

import { showErrorToast } from '@/components/errors';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { ActivityItem } from '@/domain/parents/activity';
import { useRemoveChildFriendMutation, useRemoveChildPostMutation } from '@/store/parentApi';

interface RemoveItemSheetProps {
  childId: string;
  item: ActivityItem;
  /** Whether `item` is a friend or a post. */
  isFriend: boolean;
  onClose: () => void;
}

export function RemoveItemSheet({ childId, item, isFriend, onClose }: RemoveItemSheetProps): ReactNode {
  const [removePost, postRemoval] = useRemoveChildPostMutation();
  const [removeFriend, friendRemoval] = useRemoveChildFriendMutation();

  const removeItem = async (): Promise<void> => {
    const { error } = await (isFriend
      ? removeFriend({ childId, friendId: item.id })
      : removePost({ childId, postId: item.id }));
    onClose();
    if (error) showErrorToast(error);
  };

  return (
    <ConfirmSheet
      isVisible
      title={isFriend ? `Remove ${item.title}?` : 'Remove this post?'}
      message={
        isFriend
          ? 'They stop being friends, and neither child gets a notification.'
          : 'It’s erased for everyone, your child too. This can’t be undone.'
      }
      confirmLabel="Remove"
      cancelLabel="Keep"
      isDestructive
      isLoading={postRemoval.isLoading || friendRemoval.isLoading}
      onConfirm={() => void removeItem()}
      onCancel={onClose}
    />
  );
}
