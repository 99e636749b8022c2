import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/theme';
import type { FormErrors } from '@/domain/catalogue/formErrors';
import type { QuizForm } from '@/domain/quizzes/form';
import { QUIZ_LIMITS } from '@/domain/quizzes/schema';

import { hasSectionErrors, listSections, type SectionId } from './sections';

/** Keeps part of the previous chip in view. */
const SCROLL_MARGIN = 96;

interface SectionTabsProps {
  form: QuizForm;
  errors: FormErrors;
  selectedId: SectionId;
  onSelect: (sectionId: SectionId) => void;
  onAddQuestion: () => void;
}

/** A row of chips that keeps the selected one in view, and marks the sections that have errors. */
export function SectionTabs({
  form,
  errors,
  selectedId,
  onSelect,
  onAddQuestion,
}: SectionTabsProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<SectionId, number>>>({});
  const selectedOffset = offsets[selectedId] ?? 0;
  useEffect(
    () => scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN), animated: false }),
    [selectedOffset],
  );

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {listSections(form).map(({ id, label }) => {
        const hasErrors = hasSectionErrors(errors, id);
        return (
          <View
            key={id}
            onLayout={({ nativeEvent: { layout } }) => setOffsets((last) => ({ ...last, [id]: layout.x }))}
          >
            <Chip
              label={label}
              icon={hasErrors ? 'alert-circle' : undefined}
              background={hasErrors ? 'pink' : 'background'}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          </View>
        );
      })}
      {form.questions.length < QUIZ_LIMITS.questionCount.max && (
        <Chip label="Add a question" icon="add" background="violet" onPress={onAddQuestion} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
