import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AuthorRow } from '@/components/AuthorRow';
import { formatTimeAgo } from '@/components/formatTimeAgo';
import { MediaImage } from '@/components/posts/MediaImage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatusPill } from '@/components/ui/StatusPill';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { type ClaimedCase, getCaseKey } from '@/domain/moderation/cases';
import { formatHistory } from '@/domain/moderation/history';

import { CaseContent } from './CaseContent';
import { listFindings } from './listFindings';

/** Longer than a double tap, whose second tap would otherwise approve the next case. */
const MIN_VIEWING_MS = 400;
/** The share of the window's height that a picture may take, so that its caption starts in view. */
const MAX_PICTURE_HEIGHT_RATIO = 0.42;

function CaseDetails({ claimedCase }: { claimedCase: ClaimedCase }): ReactNode {
  const navigation = useNavigation();
  const { author, authorId, title, createdAt, history } = claimedCase;
  const detail = `${title} · ${formatTimeAgo(createdAt)}\n${formatHistory(history)}`;
  return (
    <View style={styles.details}>
      <Touchable
        label={`${author.username}. ${detail}`}
        onPress={() => navigation.navigate('UserRecord', { userId: authorId })}
        style={styles.author}
      >
        <AuthorRow author={author} detail={detail} />
        <Icon name="chevron-forward" size={20} color="textSecondary" />
      </Touchable>
      <View style={styles.findings}>
        {listFindings(claimedCase).map((finding) => (
          <StatusPill key={finding.label} {...finding} />
        ))}
      </View>
    </View>
  );
}

interface CaseCardProps {
  claimedCase: ClaimedCase;
  /** False for a case that is mounted out of sight, only so that its picture loads. */
  isCurrent: boolean;
  /** Receives the case's key once the moderator has had all of it in view. */
  onSeen: (caseKey: string) => void;
}

export function CaseCard({ claimedCase, isCurrent, onSeen }: CaseCardProps): ReactNode {
  const { image, title, author, targetType } = claimedCase;
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const [isBlurred, setIsBlurred] = useState(targetType === 'report');
  const isInView = isCurrent && (image === null || (isImageLoaded && !isBlurred));
  const maxPictureSize = useWindowDimensions().height * MAX_PICTURE_HEIGHT_RATIO;
  const caseKey = getCaseKey(claimedCase);

  useEffect(() => {
    if (!isInView) return;
    const timer = setTimeout(() => onSeen(caseKey), MIN_VIEWING_MS);
    return () => clearTimeout(timer);
  }, [isInView, caseKey, onSeen]);

  return (
    <Card isFullBleed role="article" aria-hidden={!isCurrent} style={!isCurrent && styles.preloading}>
      {image && (
        <View style={[styles.picture, { maxWidth: maxPictureSize }]}>
          <MediaImage
            mediaUrl={image.mediaUrl}
            gifs={isBlurred ? [] : image.gifs}
            rendition="full"
            label={`${title} by ${author.username}`}
            isBlurred={isBlurred}
            onLoad={() => setIsImageLoaded(true)}
          />
          {isBlurred && isCurrent && (
            <View style={[StyleSheet.absoluteFill, styles.cover]}>
              <Button label="Show picture" icon="eye" tone="neutral" onPress={() => setIsBlurred(false)} />
            </View>
          )}
        </View>
      )}
      {isCurrent && (
        <>
          <CaseContent claimedCase={claimedCase} />
          <CaseDetails claimedCase={claimedCase} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preloading: { position: 'absolute', top: 0, width: '100%', opacity: 0, pointerEvents: 'none' },
  picture: { width: '100%', alignSelf: 'center' },
  cover: { alignItems: 'center', justifyContent: 'center' },
  details: { gap: SPACING.sm, padding: SPACING.md },
  author: { flexDirection: 'row', alignItems: 'center' },
  findings: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
