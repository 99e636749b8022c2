import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthorRow } from '@/components/AuthorRow';
import { showErrorToast } from '@/components/errors';
import { formatTimeAgo } from '@/components/formatTimeAgo';
import { QueryList } from '@/components/lists/QueryList';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import type { Block } from '@/domain/friends/schema';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchBlocks } from '@/services/friends';
import { useUnblockUserMutation } from '@/store/friendsApi';

function BlockRow({ block }: { block: Block }): ReactNode {
  const [unblockUser, { isLoading }] = useUnblockUserMutation();
  return (
    <View style={styles.row}>
      <AuthorRow author={block.blockedUser} detail={formatTimeAgo(block.createdAt)} />
      <Button
        label="Unblock"
        tone="neutral"
        size="small"
        isLoading={isLoading}
        onPress={() => void unblockUser({ userId: block.blockedUserId }).unwrap().catch(showErrorToast)}
      />
    </View>
  );
}

export function BlockedScreen(): ReactNode {
  const blocks = useLiveQuery(watchBlocks, useAccount().id);
  return (
    <Screen header={<StackHeader title="Blocked" />}>
      <QueryList
        source={blocks}
        // The key keeps a recycled row from showing the previous row's request.
        renderItem={(block) => <BlockRow key={block.id} block={block} />}
        skeleton={<RowsSkeleton rowCount={3} />}
        empty={{
          pose: 'cheer',
          title: 'No one is blocked',
          message: 'If someone bothers you, you can block them from their profile.',
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
