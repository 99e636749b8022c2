import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { showErrorToast } from '@/components/errors';
import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { getErrorMessage } from '@/constants/errorMessages';
import type { RootStackParamList, ScreenProps } from '@/constants/routes';
import { useAccount } from '@/context/AccountContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';
import { createEmptyArtwork } from '@/domain/artwork/schema';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useAppDispatch } from '@/store';
import { createDraft } from '@/store/draftThunks';

import { FilterStage } from './FilterStage';
import { selfieCameraRequest } from './selfieCameraRequest';
import { SelfieFrame } from './SelfieFrame';
import { SelfieIntroduction } from './SelfieIntroduction';
import type { ExportedSelfie, PageFailure } from './useFilterPage';

const CAMERA_DENIED_MESSAGE = {
  title: 'The camera is turned off',
  message: 'Selfies need the camera. A grown-up can allow it in this device’s settings. You can still draw!',
};

const PAGE_UNREACHABLE_MESSAGE = {
  title: 'The disguises didn’t load',
  message: 'Check your internet, then try again. Your photo is waiting.',
};

export function SelfieScreen({ route }: ScreenProps<'Selfie'>): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const account = useAccount();
  const { groupId, photoUri: resumedUri } = route.params ?? {};
  const denial = getFeatureDenial(account, 'filters');
  const camera = usePhotoSource('camera');
  // The unfiltered photo exists only in memory: here, in the filter page and, if resumed, in `route.params`.
  const [photo, setPhoto] = useState(resumedUri ? { uri: resumedUri, index: 0 } : null);
  const [failure, setFailure] = useState<PageFailure | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const openCanvas = (draftId?: string): void => {
    const params: RootStackParamList['Canvas'] = { draftId, groupId };
    navigation.dispatch(StackActions.replace('Canvas', params));
  };

  const takePhoto = async (): Promise<void> => {
    if (isCameraOpen) return;
    setIsCameraOpen(true);
    // A storage failure only disables `useResumeSelfie`.
    await selfieCameraRequest.write(account.id, { groupId }).catch(() => {});
    const uri = await camera.pickPhoto().catch(showErrorToast);
    await selfieCameraRequest.remove(account.id).catch(() => {});
    setIsCameraOpen(false);
    if (!uri) return;
    setPhoto({ uri, index: (photo?.index ?? 0) + 1 });
    setFailure(null);
  };

  const saveSelfie = async ({ photoUri, isAnchored }: ExportedSelfie): Promise<void> => {
    const artwork = { ...createEmptyArtwork(), hasPhoto: true };
    await dispatch(createDraft({ kind: 'selfie', artwork, photoUri, isShareable: isAnchored })).then(
      openCanvas,
      () => showErrorToast({ code: 'storageFailed' }),
    );
  };

  if (denial || camera.isDenied) {
    return (
      <SelfieFrame>
        <MessageState
          pose="sleep"
          {...(denial ? getErrorMessage({ code: denial }) : CAMERA_DENIED_MESSAGE)}
          action={{ label: 'Draw on the canvas', icon: 'brush', onPress: () => openCanvas() }}
        />
      </SelfieFrame>
    );
  }

  if (failure) {
    return (
      <SelfieFrame>
        <MessageState
          pose="oops"
          {...(failure === 'unreachable' ? PAGE_UNREACHABLE_MESSAGE : getErrorMessage({ code: failure }))}
          action={
            failure === 'photoInvalid'
              ? { label: 'Retake', icon: 'camera-reverse', onPress: () => void takePhoto() }
              : { label: 'Try again', icon: 'refresh', onPress: () => setFailure(null) }
          }
        />
      </SelfieFrame>
    );
  }

  if (photo) {
    return (
      <FilterStage
        key={photo.index}
        photoUri={photo.uri}
        onRetake={() => void takePhoto()}
        onExported={saveSelfie}
        onFailure={setFailure}
      />
    );
  }

  return (
    <SelfieFrame
      footer={
        <Button
          label="Open the camera"
          icon="camera"
          isLoading={isCameraOpen}
          onPress={() => void takePhoto()}
        />
      }
    >
      <SelfieIntroduction />
    </SelfieFrame>
  );
}
