import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useDraftPicture } from '@/components/drafts/useDraftPicture';
import { showErrorToast } from '@/components/errors';
import { StackHeader } from '@/components/ui/Header';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/AccountContext';
import { type Artwork, createEmptyArtwork, isArtworkEmpty } from '@/domain/artwork/schema';
import type { Draft, DraftFields } from '@/domain/drafts/schema';
import { canShareDraft } from '@/domain/drafts/sharing';
import { useBackgroundPhoto } from '@/hooks/useBackgroundPhoto';
import { buildDraft, type RepairedPicture } from '@/services/drafts';

import { DraftFallback, DraftLoader } from './DraftLoader';
import { ArtworkEditor } from './editor/ArtworkEditor';
import { useAutosave } from './useAutosave';
import { useDiscardIfBlank } from './useDiscardIfBlank';

interface CanvasProps {
  draft: Draft;
  /** Where the screen that opened the canvas asks for the picture to be published. */
  target: Partial<DraftFields>;
}

function DraftEditor({ draft, target, picture }: CanvasProps & { picture: RepairedPicture }): ReactNode {
  const navigation = useNavigation();
  const canShare = canShareDraft(useAccount(), draft);
  const pickBackgroundPhoto = useBackgroundPhoto();
  const [photoUri, setPhotoUri] = useState(picture.photoUri);
  const [artwork, setArtwork] = useState(picture.artwork);
  const isBlank = isArtworkEmpty(artwork);
  const [hasHadContent, setHasHadContent] = useState(!isBlank);
  const hasErasedDrawing = isBlank && hasHadContent;
  const { saveStatus, scheduleSave, saveNow, leaveSheet } = useAutosave(draft, hasErasedDrawing);
  useDiscardIfBlank(draft, isBlank);

  const saveArtwork = (nextArtwork: Artwork): void => {
    setArtwork(nextArtwork);
    if (!isArtworkEmpty(nextArtwork)) setHasHadContent(true);
    scheduleSave({ artwork: nextArtwork });
  };

  const keepRepairedPicture = useEffectEvent(() => {
    if (!picture.isRepaired) return;
    showToast({
      kind: 'warning',
      title: 'We rescued this drawing',
      message: 'Part of it didn’t save, so a few things may be missing.',
    });
    scheduleSave({ artwork });
  });
  useEffect(() => keepRepairedPicture(), []);

  const pickPhoto = async (): Promise<boolean> => {
    const pickedUri = await pickBackgroundPhoto?.();
    if (!pickedUri) return false;
    setPhotoUri(pickedUri);
    scheduleSave({ photoUri: pickedUri, artwork });
    return true;
  };

  const openPublish = async (): Promise<void> => {
    if (Object.keys(target).length > 0) scheduleSave(target);
    if (await saveNow()) navigation.navigate('Publish', { draftId: draft.id });
    else showErrorToast({ code: 'storageFailed' });
  };

  return (
    <>
      <ArtworkEditor
        initialArtwork={picture.artwork}
        photoUri={photoUri}
        saveStatus={saveStatus}
        nextLabel={canShare ? 'Next' : 'Done'}
        isPhotoLocked={draft.kind === 'selfie'}
        onChange={saveArtwork}
        onClose={() => navigation.goBack()}
        onNext={() => void openPublish()}
        onPickPhoto={pickBackgroundPhoto && pickPhoto}
      />
      {leaveSheet}
    </>
  );
}

function NewDrawing({ target }: Pick<CanvasProps, 'target'>): ReactNode {
  const { id } = useAccount();
  const [draft] = useState(() => buildDraft(id, 'art', target));
  return (
    <DraftEditor
      draft={draft}
      target={{}}
      picture={{ artwork: createEmptyArtwork(), photoUri: null, isRepaired: false }}
    />
  );
}

function StoredDrawing(props: CanvasProps): ReactNode {
  const navigation = useNavigation();
  const picture = useDraftPicture(props.draft, 'artwork');
  if (picture === undefined) return <DraftFallback />;
  // No blank canvas opens in its place, since its autosave would replace the file.
  if (picture === null) {
    return (
      <Screen header={<StackHeader backIcon="close" />}>
        <MessageState
          pose="oops"
          title="This draft won’t open"
          message="This device couldn’t read it. Your other drafts are safe."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return <DraftEditor {...props} picture={picture} />;
}

export function CanvasScreen({ route }: ScreenProps<'Canvas'>): ReactNode {
  const { draftId, groupId, challengeId } = route.params ?? {};
  const target = { ...(groupId && { groupId }), ...(challengeId && { challengeId }) };
  if (draftId === undefined) return <NewDrawing target={target} />;
  return (
    <DraftLoader draftId={draftId}>
      {(draft) => <StoredDrawing key={draft.id} draft={draft} target={target} />}
    </DraftLoader>
  );
}
