import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { type Draft, isDraftEditable } from '@/domain/drafts/schema';

import { formatTimeAgo } from '../formatTimeAgo';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { StatusPill, type StatusPillProps } from '../ui/StatusPill';
import { Touchable } from '../ui/Touchable';

import { DraftPreview } from './DraftPreview';
import { getEditorRoute } from './getEditorRoute';

const KIND_LABELS: Record<Draft['kind'], string> = { art: 'Drawing', selfie: 'Selfie', text: 'Text post' };

function getPill({ status, isShareable, challengeId }: Draft): StatusPillProps | null {
  if (status.state === 'queued') return { label: 'Waiting to send', icon: 'cloud-upload', tint: 'blue' };
  if (status.state === 'refused') return { label: 'Not sent', icon: 'alert-circle', tint: 'pink' };
  if (status.state === 'editing' && status.isRecovered)
    return { label: 'Rescued', icon: 'help-buoy', tint: 'green' };
  if (!isShareable) return { label: 'Just for you', icon: 'lock-closed', tint: 'yellow' };
  return challengeId === null ? null : { label: 'Challenge', icon: 'trophy', tint: 'violet' };
}

export function DraftTile({ draft, onDelete }: { draft: Draft; onDelete: () => void }): ReactNode {
  const navigation = useNavigation();
  const kindLabel = KIND_LABELS[draft.kind];
  const pill = getPill(draft);
  const route = draft.status.state === 'editing' ? getEditorRoute(draft) : 'ModerationPending';

  return (
    <View>
      <Touchable
        label={[`${kindLabel} draft`, draft.caption, pill?.label].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate(route, { draftId: draft.id })}
      >
        <DraftPreview draft={draft} detail="thumbnail" />
        {pill && (
          <View style={styles.pill}>
            <StatusPill {...pill} />
          </View>
        )}
      </Touchable>
      <View style={styles.details}>
        <View style={styles.text}>
          <AppText variant="secondaryStrong" numberOfLines={1}>
            {kindLabel}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {formatTimeAgo(draft.updatedAt)}
          </AppText>
        </View>
        {isDraftEditable(draft) && (
          <IconButton
            label={`Delete ${kindLabel.toLowerCase()} draft`}
            icon="trash-outline"
            color="textSecondary"
            background="transparent"
            onPress={onDelete}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
  details: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingLeft: SPACING.xs },
});
