import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { canClearArtwork, clearArtwork } from '@/domain/artwork/edits';
import { isArtworkEmpty } from '@/domain/artwork/schema';

import type { ArtworkHistory } from './useArtworkHistory';

interface EditorHeaderProps {
  history: ArtworkHistory;
  nextLabel: string;
  /** Called before an edit that can remove or reorder the stickers and GIFs. */
  onDeselect: () => void;
  onClose: () => void;
  onNext: () => void;
}

export function EditorHeader({
  history,
  nextLabel,
  onDeselect,
  onClose,
  onNext,
}: EditorHeaderProps): ReactNode {
  const { artwork, canUndo, canRedo, applyEdit, undoEdit, redoEdit } = history;
  const actions = [
    { label: 'Undo', icon: 'arrow-undo', isEnabled: canUndo, runAction: undoEdit },
    { label: 'Redo', icon: 'arrow-redo', isEnabled: canRedo, runAction: redoEdit },
    {
      label: 'Clear',
      icon: 'trash-outline',
      isEnabled: canClearArtwork(artwork),
      runAction: () => applyEdit(clearArtwork),
    },
  ] as const;

  return (
    <View style={styles.header}>
      <IconButton label="Close" icon="close" background="background" onPress={onClose} />
      <View style={styles.actions}>
        {actions.map(({ label, icon, isEnabled, runAction }) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            background="background"
            disabled={!isEnabled}
            onPress={() => {
              onDeselect();
              runAction();
            }}
          />
        ))}
      </View>
      <Button
        label={nextLabel}
        size="small"
        disabled={isArtworkEmpty(artwork)}
        onPress={onNext}
        style={styles.next}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  next: { minWidth: 84, flexShrink: 1 },
});
