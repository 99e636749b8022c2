import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADIUS, SIZES } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { clampValue } from '@/domain/artwork/geometry';

const THUMB_SIZE = 30;
const SCREEN_READER_STEP = 0.1;

interface SliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  color: string;
  /** Paints the whole track; without it the track fills with `color` up to the thumb. */
  gradient?: readonly [string, string, ...string[]];
  onChange: (value: number) => void;
  onSlidingChange?: (isSliding: boolean) => void;
}

export function Slider({ label, value, color, gradient, onChange, onSlidingChange }: SliderProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB_SIZE);
  const changeValue = (nextValue: number): void => onChange(clampValue(nextValue, { min: 0, max: 1 }));
  const moveThumb = ({ x }: { x: number }): void => changeValue((x - THUMB_SIZE / 2) / travel);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => {
      onSlidingChange?.(true);
      moveThumb(event);
    })
    .onUpdate(moveThumb)
    .onFinalize(() => onSlidingChange?.(false));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        // iOS derives no adjustable trait from `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(
            value + (nativeEvent.actionName === 'increment' ? SCREEN_READER_STEP : -SCREEN_READER_STEP),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        {gradient ? (
          <LinearGradient colors={gradient} start={[0, 0]} end={[1, 0]} style={styles.gradientTrack} />
        ) : (
          <View style={styles.track}>
            <View
              style={[styles.track, { width: value * travel + THUMB_SIZE / 2, backgroundColor: color }]}
            />
          </View>
        )}
        <View style={[styles.thumb, { left: value * travel, backgroundColor: color }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  slider: { flexGrow: 1, height: SIZES.touchTarget, justifyContent: 'center' },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  gradientTrack: { height: 20, borderRadius: RADIUS.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.background,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
}));
