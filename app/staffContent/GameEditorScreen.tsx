import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { DiscardSheet, type Removal } from '@/components/editor/DiscardSheet';
import { ErrorNote, showErrorToast } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Gutter } from '@/components/ui/Gutter';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { showToast } from '@/components/ui/Toast';
import type { ScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/theme';
import { createEmptyGameForm, type GameForm, toGameForm, validateGameForm } from '@/domain/games/form';
import type { GameDefinition } from '@/domain/games/schema';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useStoredDraft } from '@/hooks/useStoredDraft';
import { getGameDraftStorage } from '@/services/staffContent';
import { useSaveGameMutation } from '@/store/staffContentApi';

import { AboutSection } from './gameEditor/AboutSection';
import { PlaySection } from './gameEditor/PlaySection';
import { findInvalidSection, type SectionId, SECTIONS } from './gameEditor/sections';
import { GAME_NOUNS } from './gameNouns';

/** Edits a saved game, or a new one. Errors appear once the moderator tries to preview or publish it. */
export function GameEditorScreen({ route }: ScreenProps<'GameEditor'>): ReactNode {
  const { kind, definition: savedGame } = route.params;
  const navigation = useNavigation();
  const isWide = useIsWideWindow();
  const { draft, hasStorageFailed, updateForm, discardDraft } = useStoredDraft(
    getGameDraftStorage(savedGame?.id ?? kind),
    () => ({
      gameId: savedGame?.id ?? createUuid(),
      form: savedGame ? toGameForm(savedGame) : createEmptyGameForm(kind),
    }),
  );
  const [saveGame, { isLoading, isSuccess }] = useSaveGameMutation();
  const [sectionId, setSectionId] = useState<SectionId>('about');
  const [isValidating, setIsValidating] = useState(false);
  const [removal, setRemoval] = useState<Removal | null>(null);

  usePreventRemove(hasStorageFailed && !isLoading && !isSuccess, ({ data }) =>
    setRemoval({ noun: 'unsaved draft', remove: () => navigation.dispatch(data.action) }),
  );

  const title = `${savedGame ? 'Edit' : 'New'} ${GAME_NOUNS[kind]}`;
  if (!draft) {
    return (
      <ScrollScreen
        background="surface"
        isFullWidth
        header={<StackHeader title={title} background="surface" />}
      >
        <RowsSkeleton />
      </ScrollScreen>
    );
  }

  const { gameId, form } = draft;
  const errors = isValidating ? validateGameForm(gameId, form).errors : {};
  const sectionProps = {
    form,
    errors,
    onChange: (fields: Partial<GameForm>) => updateForm((next) => Object.assign(next, fields)),
  };

  const runIfValid = (action: (definition: GameDefinition) => unknown): void => {
    const validation = validateGameForm(gameId, form);
    setIsValidating(validation.definition === null);
    if (validation.definition) action(validation.definition);
    else setSectionId(findInvalidSection(validation.errors));
  };
  const startOver = (): void => {
    discardDraft();
    setSectionId('about');
    setIsValidating(false);
  };
  const handleSaved = (): void => {
    startOver();
    showToast({ kind: 'success', title: 'Published', message: `${form.title} is in Discover now.` });
    if (navigation.isFocused()) navigation.goBack();
  };

  const header = (
    <>
      <StackHeader title={title} background="surface">
        <IconButton
          label="Start over"
          icon="trash-outline"
          background="background"
          onPress={() => setRemoval({ noun: 'draft', remove: startOver })}
        />
      </StackHeader>
      {!isWide && (
        <Gutter style={styles.sections}>
          <SegmentedControl segments={SECTIONS} selectedValue={sectionId} onSelect={setSectionId} />
        </Gutter>
      )}
    </>
  );
  const footer = (
    <>
      {/* The field with the error may be scrolled out of view. */}
      {Object.keys(errors).length > 0 && <FieldError message="Fix the fields marked in red." />}
      <View style={styles.actions}>
        <Button
          label="Preview"
          tone="neutral"
          style={styles.action}
          onPress={() => runIfValid((definition) => navigation.navigate('GamePreview', { definition }))}
        />
        <Button
          label="Publish"
          icon="paper-plane"
          isLoading={isLoading}
          style={styles.action}
          onPress={() =>
            runIfValid((definition) => saveGame(definition).unwrap().then(handleSaved, showErrorToast))
          }
        />
      </View>
    </>
  );

  return (
    <ScrollScreen key={sectionId} background="surface" isFullWidth header={header} footer={footer}>
      {hasStorageFailed && <ErrorNote error={{ code: 'storageFailed' }} />}
      <View style={styles.columns}>
        {(isWide || sectionId === 'about') && (
          <View style={styles.column}>
            <AboutSection {...sectionProps} />
          </View>
        )}
        {(isWide || sectionId === 'play') && (
          <View style={styles.column}>
            <PlaySection {...sectionProps} isEngineLocked={savedGame !== undefined} />
          </View>
        )}
      </View>
      {!hasStorageFailed && (
        <AppText variant="caption" color="textSecondary" isCentered>
          Your work is kept on this device until you publish it.
        </AppText>
      )}
      <DiscardSheet removal={removal} onClose={() => setRemoval(null)} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingBottom: SPACING.xs },
  columns: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1, gap: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
