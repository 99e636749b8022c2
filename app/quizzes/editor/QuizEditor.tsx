import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { DiscardSheet, type Removal } from '@/components/editor/DiscardSheet';
import { ErrorNote } from '@/components/errors';
import { FeatureNotice } from '@/components/FeatureNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { createEmptyQuizForm, createQuestionForm, toQuizForm, validateQuizForm } from '@/domain/quizzes/form';
import type { Quiz } from '@/domain/quizzes/quiz';
import type { QuizDefinition } from '@/domain/quizzes/schema';
import { useStoredDraft } from '@/hooks/useStoredDraft';
import { getQuizDraftStorage, type QuizDraft } from '@/services/quizzesDrafts';

import { QuizPreview } from '../player/QuizPreview';

import { AboutSection } from './AboutSection';
import { QuestionSection } from './QuestionSection';
import { ResultsSection } from './ResultsSection';
import { hasSectionErrors, listSections, type SectionId, type SectionProps } from './sections';
import { SectionTabs } from './SectionTabs';
import { useQuizSubmission } from './useQuizSubmission';

function createDraft(quiz?: Quiz): QuizDraft {
  return quiz
    ? { quizId: quiz.id, form: toQuizForm(quiz.definition) }
    : { quizId: createUuid(), form: createEmptyQuizForm() };
}

/** Edits `quiz`, or a new quiz. Errors appear once the author tries to preview or send it. */
export function QuizEditor({ quiz }: { quiz?: Quiz }): ReactNode {
  const navigation = useNavigation();
  const { draft, hasStorageFailed, updateForm, discardDraft } = useStoredDraft(
    getQuizDraftStorage(quiz?.id),
    () => createDraft(quiz),
  );
  const submission = useQuizSubmission(discardDraft);
  const [sectionId, setSectionId] = useState<SectionId>('about');
  const [isValidating, setIsValidating] = useState(false);
  const [preview, setPreview] = useState<QuizDefinition | null>(null);
  const [removal, setRemoval] = useState<Removal | null>(null);
  const requestRemoval: SectionProps['requestRemoval'] = (noun, remove) => setRemoval({ noun, remove });

  usePreventRemove(
    preview !== null || (hasStorageFailed && !submission.isLoading && !submission.isSuccess),
    ({ data }) => {
      if (preview) setPreview(null);
      else requestRemoval('unsaved draft', () => navigation.dispatch(data.action));
    },
  );

  if (preview) return <QuizPreview definition={preview} onClose={() => setPreview(null)} />;
  if (!draft) return null;

  const { form, quizId } = draft;
  const sections = listSections(form);
  const nextSection = sections[sections.findIndex(({ id }) => id === sectionId) + 1];
  const errors = isValidating ? validateQuizForm(form).errors : {};
  const sectionProps = { form, errors, updateForm, requestRemoval };

  const runIfValid = (action: (definition: QuizDefinition) => void): void => {
    const validation = validateQuizForm(form);
    setIsValidating(validation.definition === null);
    if (validation.definition) action(validation.definition);
    else setSectionId(sections.find(({ id }) => hasSectionErrors(validation.errors, id))?.id ?? sectionId);
  };
  const addQuestion = (): void => {
    updateForm(({ questions }) => questions.push(createQuestionForm()));
    setSectionId(form.questions.length);
  };
  const removeQuestion = (index: number): void => {
    updateForm(({ questions }) => questions.splice(index, 1));
    setSectionId(Math.max(0, index - 1));
  };
  const startOver = (): void => {
    discardDraft();
    setSectionId('about');
    setIsValidating(false);
  };

  const header = (
    <>
      <StackHeader title={quiz ? 'Edit quiz' : 'New quiz'} background="surface">
        <IconButton
          label="Start over"
          icon="trash-outline"
          background="background"
          onPress={() => requestRemoval('draft', startOver)}
        />
      </StackHeader>
      <SectionTabs
        form={form}
        errors={errors}
        selectedId={sectionId}
        onSelect={setSectionId}
        onAddQuestion={addQuestion}
      />
    </>
  );
  const footer = (
    <View style={styles.actions}>
      <Button label="Preview" tone="neutral" style={styles.action} onPress={() => runIfValid(setPreview)} />
      <Button
        label={submission.label}
        icon="paper-plane"
        disabled={!submission.isAllowed}
        isLoading={submission.isLoading}
        style={styles.action}
        onPress={() => runIfValid((definition) => submission.submitQuiz(quizId, definition))}
      />
    </View>
  );

  return (
    <ScrollScreen key={sectionId} background="surface" header={header} footer={footer}>
      {!submission.isAllowed && <FeatureNotice feature="posting" />}
      {hasStorageFailed && <ErrorNote error={{ code: 'storageFailed' }} />}
      {sectionId === 'about' && <AboutSection {...sectionProps} />}
      {sectionId === 'results' && <ResultsSection {...sectionProps} />}
      {typeof sectionId === 'number' && (
        <QuestionSection {...sectionProps} index={sectionId} onRemove={() => removeQuestion(sectionId)} />
      )}
      {nextSection && (
        <TextButton label={`Next: ${nextSection.label}`} onPress={() => setSectionId(nextSection.id)} />
      )}
      {!hasStorageFailed && (
        <AppText variant="caption" color="textSecondary" isCentered>
          Your work is kept on this device until you send it.
        </AppText>
      )}
      <DiscardSheet removal={removal} onClose={() => setRemoval(null)} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
