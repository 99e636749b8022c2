import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Post } from '@/domain/posts/schema';
import { useAppDispatch } from '@/store';
import { reopenPost } from '@/store/draftThunks';

import { showErrorToast } from '../errors';
import { Button } from '../ui/Button';

import { getEditorRoute } from './getEditorRoute';
import { useDrafts } from './useDrafts';

/** Reopens a rejected post for editing. Renders nothing unless this device has kept its copy. */
export function EditPostButton({ post }: { post: Pick<Post, 'id' | 'state'> }): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const keptCopy = useDrafts().data?.find(({ postId }) => postId === post.id);
  if (post.state !== 'rejected' || !keptCopy) return null;

  const openEditor = async (): Promise<void> => {
    const draftId = await dispatch(reopenPost(post.id));
    if (draftId !== null) navigation.navigate(getEditorRoute(keptCopy), { draftId });
  };
  return (
    <Button label="Edit and try again" icon="brush" onPress={() => openEditor().catch(showErrorToast)} />
  );
}
