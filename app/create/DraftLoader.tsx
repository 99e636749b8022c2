import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDrafts } from '@/components/drafts/useDrafts';
import { ErrorState } from '@/components/errors';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS, SPACING } from '@/constants/theme';
import type { Draft } from '@/domain/drafts/schema';

/** Fills the screen while a draft opens, or with the `error` that keeps it from opening. */
export function DraftFallback({ error }: { error?: unknown }): ReactNode {
  return (
    <Screen header={<StackHeader backIcon="close" />}>
      {error ? (
        <ErrorState error={error} />
      ) : (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock aspectRatio={1} borderRadius={RADIUS.card} />
        </Skeleton>
      )}
    </Screen>
  );
}

interface DraftLoaderProps {
  draftId: string;
  children: (draft: Draft) => ReactNode;
}

/** Gives `children` the draft as it is when the screen opens; the screen's own saves do not reload it. */
export function DraftLoader({ draftId, children }: DraftLoaderProps): ReactNode {
  const { data, error } = useDrafts();
  const [openedDraft, setOpenedDraft] = useState<Draft>();
  if (openedDraft?.id === draftId) return children(openedDraft);

  const draft = data?.find(({ id }) => id === draftId);
  if (draft) setOpenedDraft(draft);
  return <DraftFallback error={data && !draft ? { code: 'notFound' } : error} />;
}

const styles = StyleSheet.create({
  skeleton: { padding: SPACING.md },
});
