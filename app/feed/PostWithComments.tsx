import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';

import { QueryList } from '@/components/lists/QueryList';
import { OfflineBanner } from '@/components/OfflineBanner';
import { PostCard } from '@/components/posts/PostCard';
import { AppText } from '@/components/ui/AppText';
import { Gutter } from '@/components/ui/Gutter';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { PostComment } from '@/domain/comments/schema';
import type { ViewedPost } from '@/services/posts';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { FeedHeader } from './FeedHeader';
import { useComments } from './useComments';

/** How much of the post stays in view above a comment that was just sent. */
const NEW_COMMENT_OFFSET = 120;

export function PostWithComments({
  post,
  onRefresh,
}: {
  post: ViewedPost;
  onRefresh: () => unknown;
}): ReactNode {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<PostComment>>(null);
  const comments = useComments(post);

  const refetch = (): unknown => {
    comments.refetch();
    return onRefresh();
  };
  const scrollToNewestComment = (): void => {
    const list = listRef.current;
    list?.scrollToOffset({ offset: list.getFirstItemOffset() - NEW_COMMENT_OFFSET, animated: true });
  };

  return (
    <Screen
      header={<StackHeader title="Post" />}
      footer={<CommentComposer post={post} onSend={scrollToNewestComment} />}
    >
      <QueryList
        ref={listRef}
        source={{ ...comments, refetch }}
        renderItem={(comment) => (
          <CommentRow comment={comment} onRemoved={() => comments.removeItem(comment.id)} />
        )}
        header={
          <FeedHeader>
            <Gutter>
              <OfflineBanner />
              <PostCard post={post} isDetail onRemoved={() => navigation.goBack()} />
              <AppText role="heading" variant="heading">
                {comments.commentCount > 0 ? `Comments · ${comments.commentCount}` : 'Comments'}
              </AppText>
            </Gutter>
          </FeedHeader>
        }
        skeleton={<RowsSkeleton rowCount={2} />}
        empty={{ pose: 'wave', title: 'No comments yet', message: 'Kind words make someone’s day.' }}
      />
    </Screen>
  );
}
