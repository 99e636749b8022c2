import { type ReactNode, useEffect } from 'react';

import { getEditorRoute } from '@/components/drafts/getEditorRoute';
import { useDraftPicture } from '@/components/drafts/useDraftPicture';
import { ErrorNote, showErrorToast } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { setHasPhoto } from '@/domain/artwork/edits';
import { isArtworkEmpty } from '@/domain/artwork/schema';
import type { Draft } from '@/domain/drafts/schema';
import type { ErrorCode } from '@/domain/errors';
import { useAppDispatch } from '@/store';
import { enqueueDraft, saveDraft, setDraftStatus } from '@/store/draftThunks';

import { FramedPreview } from './FramedPreview';
import { useReplaceFlow } from './useReplaceFlow';

/** Renders nothing when the photo is all that there is. */
function ShareWithoutPhotoButton({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch();
  const picture = useDraftPicture(draft, 'artwork');
  const artwork = picture && setHasPhoto(picture.artwork, false);
  if (!artwork || isArtworkEmpty(artwork)) return null;

  const shareDrawing = (): void =>
    void dispatch(saveDraft(draft, { artwork }))
      .then(() => dispatch(enqueueDraft(draft)))
      .catch(showErrorToast);
  return <Button label="Share without the photo" icon="paper-plane" onPress={shareDrawing} />;
}

function RegularPostButton({ draft }: { draft: Draft }): ReactNode {
  const dispatch = useAppDispatch();
  const replaceFlow = useReplaceFlow();
  const openPublish = (): void =>
    void dispatch(saveDraft(draft, { challengeId: null })).then(
      () => replaceFlow({ name: 'Publish', params: { draftId: draft.id } }),
      showErrorToast,
    );
  return <Button label="Share as a regular post" icon="paper-plane" onPress={openPublish} />;
}

/** Why the server did not take a draft, and what the author can do with it. */
export function RefusalNotice({ draft, reason }: { draft: Draft; reason: ErrorCode }): ReactNode {
  const dispatch = useAppDispatch();
  const replaceFlow = useReplaceFlow();
  const isBackgroundRefused =
    reason === 'backgroundHasFace' || (reason === 'photoInvalid' && draft.kind === 'art');

  useEffect(() => {
    if (draft.status.state !== 'refused' || draft.status.isSeen) return;
    // A failed write only leaves the banner up.
    dispatch(setDraftStatus(draft, { ...draft.status, isSeen: true })).catch(() => {});
  }, [dispatch, draft]);

  return (
    <ScrollScreen
      header={<StackHeader title="Not sent" backIcon="close" />}
      footer={
        <>
          {isBackgroundRefused && <ShareWithoutPhotoButton draft={draft} />}
          {(reason === 'alreadyEntered' || reason === 'challengeClosed') && (
            <RegularPostButton draft={draft} />
          )}
          <Button
            label="Keep working on it"
            icon="brush"
            tone="neutral"
            onPress={() => replaceFlow({ name: getEditorRoute(draft), params: { draftId: draft.id } })}
          />
        </>
      }
    >
      <ErrorNote error={{ code: reason }} />
      <FramedPreview draft={draft} />
      <AppText color="textSecondary" isCentered>
        Your work is safe in your drafts.
      </AppText>
    </ScrollScreen>
  );
}
