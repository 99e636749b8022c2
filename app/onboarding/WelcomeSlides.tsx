import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Wave } from '@/components/ui/Backdrop';
import { Mascot, type MascotPose } from '@/components/ui/Mascot';
import { Picture } from '@/components/ui/Picture';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import type { PictureId } from '@/domain/pictures';

interface Slide {
  pose: MascotPose;
  pictureIds: [PictureId, PictureId, PictureId];
  title: string;
  text: string;
}

const SLIDES: Slide[] = [
  {
    pose: 'paint',
    pictureIds: ['rainbow', 'star', 'palette'],
    title: 'Make something amazing',
    text: 'Draw, play and share with friends. A real person checks every picture.',
  },
  {
    pose: 'cheer',
    pictureIds: ['trophy', 'puzzlePiece', 'gameController'],
    title: 'Something new every day',
    text: 'Take a quiz, beat a high score and enter the Daily Challenge.',
  },
  {
    pose: 'wave',
    pictureIds: ['shield', 'sparklingHeart', 'lock'],
    title: 'A kind and safe cove',
    text: 'No real names, no ads. Your grown-up says yes before you start.',
  },
];

/** Below this height the slide uses smaller type, to leave room for Ollo. */
const COMPACT_HEIGHT = 440;

function SlideView({ slide, width, height }: { slide: Slide; width: number; height: number }): ReactNode {
  const styles = useStyles();
  const [stageHeight, setStageHeight] = useState(0);
  const mascotSize = Math.min(width * 0.84, stageHeight);
  const pictureSize = mascotSize * 0.19;
  const isCompact = height < COMPACT_HEIGHT;
  const [firstId, secondId, thirdId] = slide.pictureIds;
  return (
    <View style={{ width, height }}>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setStageHeight(nativeEvent.layout.height)}>
        <View style={styles.water}>
          <Wave color="peachShade" height={stageHeight * 0.14} />
          <View style={[styles.waterBody, { height: stageHeight * 0.3 }]}>
            <Wave color="background" height={stageHeight * 0.12} />
          </View>
        </View>
        <Mascot pose={slide.pose} size={mascotSize} />
        <Picture pictureId={firstId} size={pictureSize} style={styles.firstPicture} />
        <Picture pictureId={secondId} size={pictureSize * 0.75} style={styles.secondPicture} />
        <Picture pictureId={thirdId} size={pictureSize * 0.85} style={styles.thirdPicture} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant={isCompact ? 'heading' : 'display'} isCentered>
          {slide.title}
        </AppText>
        <AppText variant={isCompact ? 'secondary' : 'body'} color="textSecondary" isCentered>
          {slide.text}
        </AppText>
      </View>
    </View>
  );
}

export function WelcomeSlides(): ReactNode {
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [slideIndex, setSlideIndex] = useState(0);
  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onScroll={({ nativeEvent }) => setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))}
        style={styles.pager}
      >
        {SLIDES.map((slide) => (
          <SlideView key={slide.title} slide={slide} width={width} height={height} />
        ))}
      </ScrollView>
      <View role="img" aria-label={`Slide ${slideIndex + 1} of ${SLIDES.length}`} style={styles.dots}>
        {SLIDES.map(({ title }, index) => (
          <View key={title} style={[styles.dot, index === slideIndex && styles.currentDot]} />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  pager: { flex: 1 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.peach },
  water: { position: 'absolute', left: 0, right: 0, bottom: -1 },
  waterBody: { marginTop: -1, justifyContent: 'flex-end', backgroundColor: colors.peachShade },
  firstPicture: { position: 'absolute', left: '6%', top: '8%', transform: [{ rotate: '-12deg' }] },
  secondPicture: { position: 'absolute', right: '20%', top: '3%', transform: [{ rotate: '14deg' }] },
  thirdPicture: { position: 'absolute', left: '3%', bottom: '4%' },
  text: {
    alignSelf: 'center',
    maxWidth: 360,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs + 2, padding: SPACING.lg },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
