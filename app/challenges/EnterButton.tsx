import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { FeatureNotice } from '@/components/FeatureNotice';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { getErrorMessage } from '@/constants/errorMessages';
import { useAccount } from '@/context/AccountContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';

import type { OwnEntry } from './useOwnEntry';

/** Opens the canvas for a first entry, and refuses a second one before any drawing is done. */
export function EnterButton({ challengeId, entry }: { challengeId: string; entry: OwnEntry }): ReactNode {
  const navigation = useNavigation();
  const [isRefusalVisible, setIsRefusalVisible] = useState(false);
  if (getFeatureDenial(useAccount(), 'posting')) return <FeatureNotice feature="posting" />;

  const startEntry = (): void => {
    if (entry.hasEntered) setIsRefusalVisible(true);
    else navigation.navigate('Canvas', { challengeId });
  };
  const startFreeDrawing = (): void => {
    setIsRefusalVisible(false);
    navigation.navigate('Canvas');
  };

  return (
    <>
      <Button
        label="Enter the challenge"
        icon={entry.hasEntered ? 'checkmark-circle' : 'brush'}
        tone={entry.hasEntered ? 'neutral' : 'primary'}
        disabled={entry.isLoading}
        onPress={startEntry}
      />
      <ConfirmSheet
        isVisible={isRefusalVisible}
        {...getErrorMessage({ code: 'alreadyEntered' })}
        pose="paint"
        confirmLabel="Draw just for fun"
        cancelLabel="OK"
        onConfirm={startFreeDrawing}
        onCancel={() => setIsRefusalVisible(false)}
      />
    </>
  );
}
