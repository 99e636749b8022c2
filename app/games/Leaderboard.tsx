import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { AppText } from '@/components/ui/AppText';
import { Picture } from '@/components/ui/Picture';
import { TextButton } from '@/components/ui/TextButton';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { createStyles } from '@/context/ThemeContext';
import type { LeaderboardRow } from '@/domain/games/scores';
import type { PictureId } from '@/domain/pictures';

const MEDAL_PICTURE_IDS: PictureId[] = ['goldMedal', 'silverMedal', 'bronzeMedal'];
const MEDAL_SIZE = 28;

function RankRow({ row, rank, isOwn }: { row: LeaderboardRow; rank: number; isOwn: boolean }): ReactNode {
  const styles = useStyles();
  const medalPictureId = MEDAL_PICTURE_IDS[rank - 1];
  const name = isOwn ? 'You' : row.username;
  return (
    <View
      role="listitem"
      accessible
      aria-label={`Number ${rank}: ${name}, ${row.value} points`}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      {medalPictureId ? (
        <Picture pictureId={medalPictureId} size={MEDAL_SIZE} />
      ) : (
        <AppText variant="bodyStrong" color="textSecondary" isCentered style={styles.rank}>
          {rank}
        </AppText>
      )}
      <Avatar avatarId={row.avatarId} size={38} />
      <AppText
        variant="bodyStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
        style={styles.name}
      >
        {name}
      </AppText>
      <AppText variant="heading">{row.value}</AppText>
    </View>
  );
}

interface LeaderboardProps {
  rows: LeaderboardRow[];
  /** The top rows that show before "Show everyone". The user's own row always shows. */
  previewRowCount: number;
}

export function Leaderboard({ rows, previewRowCount }: LeaderboardProps): ReactNode {
  const styles = useStyles();
  const { id: ownId } = useAccount();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = rows
    .map((row, index) => ({ row, rank: index + 1, isOwn: row.userId === ownId }))
    .filter(({ rank, isOwn }) => isExpanded || isOwn || rank <= previewRowCount);

  return (
    <View style={styles.leaderboard}>
      <View role="list" aria-label="Friends’ leaderboard">
        {visibleRows.map((rowProps) => (
          <RankRow key={rowProps.row.userId} {...rowProps} />
        ))}
      </View>
      {visibleRows.length < rows.length && (
        <TextButton label="Show everyone" icon="chevron-down" onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  leaderboard: { marginHorizontal: -SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.control,
  },
  ownRow: { backgroundColor: colors.primaryTint },
  rank: { minWidth: MEDAL_SIZE },
  name: { flex: 1 },
}));
