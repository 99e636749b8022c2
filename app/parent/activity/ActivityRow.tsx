import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GifOverlay } from '@/components/artwork/GifOverlay';
import { formatTimeAgo } from '@/components/formatTimeAgo';
import { PostStatusPill } from '@/components/posts/PostStatusPill';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { Sheet } from '@/components/ui/Sheet';
import { StatusPill } from '@/components/ui/StatusPill';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import type { ActivityItem } from '@/domain/parents/activity';

const PICTURE_SIZE = 64;

type ActivityImage = NonNullable<ActivityItem['image']>;

function SquareImage({ image }: { image: ActivityImage }): ReactNode {
  return (
    <View style={styles.square}>
      <Image
        source={{ uri: image.uri }}
        accessibilityLabel=""
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      <GifOverlay placements={image.gifs} />
    </View>
  );
}

function Thumbnail({ title, image }: { title: string; image: ActivityImage }): ReactNode {
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Touchable label="Enlarge the picture" style={styles.thumbnail} onPress={() => setIsEnlarged(true)}>
        <SquareImage image={image} />
      </Touchable>
      {isEnlarged && (
        <Sheet isVisible title={title} onClose={() => setIsEnlarged(false)}>
          <SquareImage image={image} />
        </Sheet>
      )}
    </>
  );
}

export function ActivityRow({ item, onRemove }: { item: ActivityItem; onRemove?: () => void }): ReactNode {
  const { title, text, time, state, rejectLabel, pictureId, image } = item;
  return (
    <Card style={styles.card}>
      {image && <Thumbnail title={title} image={image} />}
      {!image && pictureId && <PictureCircle pictureId={pictureId} tint="peach" size={PICTURE_SIZE} />}
      <View style={styles.details}>
        <View style={styles.header}>
          <View style={styles.heading}>
            <AppText variant="secondaryStrong">{title}</AppText>
            {time !== null && (
              <AppText variant="caption" color="textSecondary">
                {formatTimeAgo(time)}
              </AppText>
            )}
          </View>
          {onRemove && state !== 'removed' && (
            <IconButton
              label={`Remove ${text || title}`}
              icon="trash-outline"
              color="danger"
              onPress={onRemove}
            />
          )}
        </View>
        {text !== '' && <AppText variant="secondary">{text}</AppText>}
        {state === 'removed' && <StatusPill label="Deleted" icon="trash" tint="violet" />}
        {state && <PostStatusPill state={state} />}
        {rejectLabel && (
          <AppText variant="caption" color="dangerText">
            {rejectLabel}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: SPACING.md },
  thumbnail: { width: PICTURE_SIZE },
  square: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.small, overflow: 'hidden' },
  details: { flex: 1, alignSelf: 'center', gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  heading: { flex: 1 },
});
