import { Image } from 'expo-image';
import { createRef, type ReactNode, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { SwitchRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import type { PhotoSource } from '@/services/photoPicker';

import { createFakePhotoPicker } from '../fakes/createFakePhotoPicker';

import { renderSamplePhoto, SAMPLE_PHOTOS, type SamplePhoto } from './samplePhotos';

const sheetRef = createRef<{ chooseSample: () => Promise<SamplePhoto | null> }>();

/** Offers the samples in `SamplePhotoSheet`. A reload grants both permissions again. */
export const previewPhotoPicker = createFakePhotoPicker(async () => {
  const sample = await sheetRef.current?.chooseSample();
  return sample ? renderSamplePhoto(sample) : null;
});

export function SamplePhotoSheet(): ReactNode {
  const [request, setRequest] = useState<{ resolve: (sample: SamplePhoto | null) => void }>();
  useImperativeHandle(sheetRef, () => ({
    chooseSample: () => new Promise((resolve) => setRequest({ resolve })),
  }));

  const closeSheet = (sample: SamplePhoto | null): void => {
    request?.resolve(sample);
    setRequest(undefined);
  };

  if (!request) return null;
  // The sheet is outside the app, and so outside the app's KeyboardProvider.
  return (
    <View style={StyleSheet.absoluteFill}>
      <KeyboardProvider>
        <Sheet isVisible title="Sample photos" onClose={() => closeSheet(null)}>
          <View style={styles.samples}>
            {SAMPLE_PHOTOS.map((sample) => (
              <Touchable
                key={sample.label}
                label={sample.label}
                onPress={() => closeSheet(sample)}
                style={styles.sample}
              >
                <Image
                  source={sample.source}
                  accessibilityLabel=""
                  contentFit={sample.fit}
                  style={styles.photo}
                />
                <AppText variant="captionStrong" isCentered>
                  {sample.label}
                </AppText>
              </Touchable>
            ))}
          </View>
        </Sheet>
      </KeyboardProvider>
    </View>
  );
}

const SWITCH_PROPS = {
  camera: { icon: 'camera', title: 'Camera permission' },
  library: { icon: 'images', title: 'Photo library permission' },
} as const;

export function PermissionSwitch({ source }: { source: PhotoSource }): ReactNode {
  const { deniedSources } = previewPhotoPicker;
  const [isGranted, setIsGranted] = useState(!deniedSources.has(source));

  const changePermission = (isOn: boolean): void => {
    if (isOn) deniedSources.delete(source);
    else deniedSources.add(source);
    setIsGranted(isOn);
  };

  return (
    <SwitchRow
      {...SWITCH_PROPS[source]}
      tint="pink"
      subtitle="Applies to the next screen that opens"
      isOn={isGranted}
      onChange={changePermission}
    />
  );
}

const styles = StyleSheet.create({
  samples: { flexDirection: 'row', gap: SPACING.sm },
  sample: { flex: 1, gap: SPACING.xs },
  photo: { aspectRatio: 1, borderRadius: RADIUS.small },
});
