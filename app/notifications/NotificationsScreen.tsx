import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { formatTimeAgo } from '@/components/formatTimeAgo';
import { QueryList } from '@/components/lists/QueryList';
import { OfflineBanner } from '@/components/OfflineBanner';
import { AppText } from '@/components/ui/AppText';
import { Gutter } from '@/components/ui/Gutter';
import { StackHeader } from '@/components/ui/Header';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { Username } from '@/components/Username';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { AppNotification } from '@/domain/notifications';
import { useNotifications } from '@/hooks/useNotifications';
import { useMarkNotificationsReadMutation } from '@/store/notificationsApi';

import { describeNotification } from './describeNotification';

const PICTURE_SIZE = 52;

/** Only the actor's name is bold. A title without one is bold throughout. */
function NotificationTitle({ title, actorName }: { title: string; actorName?: string }): ReactNode {
  if (!actorName || !title.includes(actorName)) return <AppText variant="bodyStrong">{title}</AppText>;
  const [before, after] = title.split(actorName);
  return (
    <AppText>
      {before}
      <Username username={actorName} variant="bodyStrong" />
      {after}
    </AppText>
  );
}

function NotificationRow({ notification }: { notification: AppNotification }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, message, pictureId, tint, openTarget } = describeNotification(notification);
  return (
    <Touchable
      label={[!notification.read && 'New', title, message].filter(Boolean).join('. ')}
      accessibilityHint={formatTimeAgo(notification.createdAt)}
      onPress={() => openTarget(navigation)}
      style={[styles.row, !notification.read && styles.unreadRow]}
    >
      {notification.actor ? (
        <View>
          <Avatar avatarId={notification.actor.avatarId} size={PICTURE_SIZE} />
          <View style={styles.typeBadge}>
            <PictureCircle pictureId={pictureId} tint={tint} size={24} />
          </View>
        </View>
      ) : (
        <PictureCircle pictureId={pictureId} tint={tint} size={PICTURE_SIZE} />
      )}
      <View style={styles.text}>
        <NotificationTitle title={title} actorName={notification.actor?.username} />
        {!!message && <AppText variant="secondary">{message}</AppText>}
        <AppText variant="caption" color="textSecondary">
          {formatTimeAgo(notification.createdAt)}
        </AppText>
      </View>
      {!notification.read && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

export function NotificationsScreen(): ReactNode {
  const navigation = useNavigation();
  const notifications = useNotifications();
  const [markRead] = useMarkNotificationsReadMutation();

  // Marked on leaving, so that the dots show what is new while the child reads.
  useEffect(() => {
    const unreadIds = notifications.data?.filter(({ read }) => !read).map(({ id }) => id) ?? [];
    return navigation.addListener('beforeRemove', () => unreadIds.length > 0 && void markRead(unreadIds));
  }, [navigation, notifications.data, markRead]);

  return (
    <Screen header={<StackHeader title="Notifications" />}>
      <QueryList
        source={notifications}
        header={
          <Gutter>
            <OfflineBanner />
          </Gutter>
        }
        renderItem={(notification) => <NotificationRow notification={notification} />}
        skeleton={<RowsSkeleton />}
        empty={{
          pose: 'sleep',
          title: 'All quiet in the cove',
          message: 'Likes, friends and news about your posts show up here.',
        }}
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    marginVertical: -SPACING.xs / 2,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  unreadRow: { backgroundColor: colors.warm },
  typeBadge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
  unreadDot: { width: 12, height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
