import { type ComponentProps, type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Gutter } from '@/components/ui/Gutter';
import { StackHeader } from '@/components/ui/Header';
import { Mascot } from '@/components/ui/Mascot';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { getErrorMessage } from '@/constants/errorMessages';
import { RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { createStyles, useColors } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { FilterStrip } from './FilterStrip';
import { SelfieFrame } from './SelfieFrame';
import { type Analysis, type ExportedSelfie, type PageFailure, useFilterPage } from './useFilterPage';

interface FilterStageProps {
  photoUri: string;
  onRetake: () => void;
  onExported: (selfie: ExportedSelfie) => Promise<void>;
  onFailure: (failure: PageFailure) => void;
}

function getBannerProps(analysis: Analysis | undefined): ComponentProps<typeof Banner> {
  if (!analysis) return { icon: 'scan', tint: 'blue', title: 'Finding your face…' };
  if (analysis.faceCount === 1)
    return { icon: 'sparkles', tint: 'green', title: 'Found you!', message: 'Pick a disguise.' };
  return {
    icon: 'move',
    tint: 'yellow',
    title: analysis.faceCount === 0 ? 'We can’t find your face.' : 'We can’t look for your face.',
    message: 'Drag the disguise on, or retake to share.',
  };
}

function AnalysisBanner({ analysis }: { analysis: Analysis | undefined }): ReactNode {
  const bannerProps = getBannerProps(analysis);
  useAnnouncement(bannerProps.title);
  return <Banner {...bannerProps} />;
}

function AnalysisCover(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Mascot pose="think" size={110} />
      <ActivityIndicator size="large" aria-label="Loading" color={useColors().primaryText} />
    </View>
  );
}

/** Shows one photo in the filter page. A new photo needs a new `key`. */
export function FilterStage({ onRetake, ...options }: FilterStageProps): ReactNode {
  const styles = useStyles();
  const { WebFrame, functionsUrl } = useServices();
  const { frameRef, analysis, filterId, isExporting, handleMessage, selectFilter, exportSelfie } =
    useFilterPage(options);
  const [photoSize, setPhotoSize] = useState(0);

  if (analysis?.faceCount === 2) {
    return (
      <SelfieFrame>
        <MessageState
          pose="oops"
          {...getErrorMessage({ code: 'selfieHasSeveralFaces' })}
          action={{ label: 'Retake', icon: 'camera-reverse', onPress: onRetake }}
        />
      </SelfieFrame>
    );
  }

  const footer = (
    <View style={styles.buttons}>
      <Button label="Retake" tone="neutral" disabled={isExporting} onPress={onRetake} />
      <Button
        label={analysis && analysis.faceCount !== 1 ? 'Keep it' : 'Draw on it'}
        disabled={!analysis}
        isLoading={isExporting}
        onPress={exportSelfie}
        style={styles.mainButton}
      />
    </View>
  );

  return (
    <Screen background="warm" header={<StackHeader title="Selfie" background="warm" />} footer={footer}>
      <View
        onLayout={({ nativeEvent: { layout } }) => setPhotoSize(Math.min(layout.width, layout.height))}
        style={styles.photoArea}
      >
        <View style={[styles.photo, { width: photoSize, height: photoSize }]}>
          <WebFrame
            ref={frameRef}
            url={`${functionsUrl}/serveContent/selfie.html`}
            title="Your selfie"
            onMessage={handleMessage}
            onError={() => options.onFailure('unreachable')}
          />
          {!analysis && <AnalysisCover />}
        </View>
      </View>
      <Gutter style={styles.banner}>
        <AnalysisBanner analysis={analysis} />
      </Gutter>
      <FilterStrip previews={analysis?.previews ?? []} selectedId={filterId} onSelect={selectFilter} />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  photoArea: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: SPACING.gutter },
  photo: { position: 'absolute', borderRadius: RADIUS.sheet, overflow: 'hidden' },
  cover: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, backgroundColor: colors.peach },
  banner: { paddingVertical: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
}));
