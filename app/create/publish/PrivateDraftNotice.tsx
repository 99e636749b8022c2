import type { ReactNode } from 'react';

import { FeatureNotice } from '@/components/FeatureNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { MascotNote } from '@/components/ui/MascotNote';
import { ScrollScreen } from '@/components/ui/Screen';
import type { Draft } from '@/domain/drafts/schema';
import { getSharingFeature } from '@/domain/drafts/sharing';

import { FramedPreview } from './FramedPreview';
import { useReplaceFlow } from './useReplaceFlow';

/** Takes the place of the Publish form for a draft that cannot be shared, and says why. */
export function PrivateDraftNotice({ draft }: { draft: Draft }): ReactNode {
  const replaceFlow = useReplaceFlow();
  return (
    <ScrollScreen
      header={<StackHeader title="Just for you" />}
      footer={<Button label="See my drafts" icon="images" onPress={() => replaceFlow({ name: 'Create' })} />}
    >
      <FramedPreview draft={draft} />
      {draft.isShareable ? (
        <FeatureNotice feature={getSharingFeature(draft)} />
      ) : (
        <Banner
          icon="lock-closed"
          tint="violet"
          title="This selfie stays on this device."
          message="To share one, take it with just your face in clear view."
        />
      )}
      <MascotNote pose="cheer" tint="warm" title="Looking great!" message="It’s saved in your drafts." />
    </ScrollScreen>
  );
}
