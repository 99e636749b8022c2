import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZES } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { getCornerDragChange, type Item, type PlacementChange, transformItem } from '@/domain/artwork/items';
import { ARTWORK_SIZE, type Placement } from '@/domain/artwork/schema';

import { getShownPlacement } from './CanvasItem';

const KNOB_SIZE = 32;
const TOP_LEFT_DEGREES = 225;
const BOTTOM_RIGHT_DEGREES = 45;
/** In points from the item's center; it leaves room to grab a tiny item between the two controls. */
const MIN_CONTROL_DISTANCE = 46;

const SCREEN_READER_ACTIONS: { name: string; label: string; change: PlacementChange }[] = [
  { name: 'increment', label: 'Bigger', change: { scale: 1.25 } },
  { name: 'decrement', label: 'Smaller', change: { scale: 0.8 } },
  { name: 'rotate', label: 'Turn', change: { rotation: 30 } },
  { name: 'moveLeft', label: 'Move left', change: { x: -100 } },
  { name: 'moveRight', label: 'Move right', change: { x: 100 } },
  { name: 'moveUp', label: 'Move up', change: { y: -100 } },
  { name: 'moveDown', label: 'Move down', change: { y: 100 } },
];

interface SelectionControlsProps {
  item: Item;
  draggedItem: SharedValue<Item | null>;
  canvasSize: number;
  onDrag: (item: Item) => void;
  onChange: (item: Item) => void;
  onRemove: () => void;
}

/** Positions a control on a corner of the item, but always inside the canvas, where it can be reached. */
function getCornerStyle(
  { x, y, size, rotation }: Placement,
  cornerDegrees: number,
  canvasSize: number,
): ViewStyle {
  'worklet';
  const pointsPerUnit = canvasSize / ARTWORK_SIZE;
  const angle = ((rotation + cornerDegrees) * Math.PI) / 180;
  const distance = Math.max(MIN_CONTROL_DISTANCE, (size * pointsPerUnit) / Math.SQRT2);
  const left = x * pointsPerUnit + distance * Math.cos(angle) - SIZES.touchTarget / 2;
  const top = y * pointsPerUnit + distance * Math.sin(angle) - SIZES.touchTarget / 2;
  const maxOffset = canvasSize - SIZES.touchTarget;
  return { transform: [{ translateX: clamp(left, 0, maxOffset) }, { translateY: clamp(top, 0, maxOffset) }] };
}

/** The selected item's Remove button, and the handle that resizes and turns it with one finger. */
export function SelectionControls({
  item,
  draggedItem,
  canvasSize,
  onDrag,
  onChange,
  onRemove,
}: SelectionControlsProps): ReactNode {
  const styles = useStyles();
  const removeStyle = useAnimatedStyle(() =>
    getCornerStyle(getShownPlacement(item, draggedItem.get()), TOP_LEFT_DEGREES, canvasSize),
  );
  const handleStyle = useAnimatedStyle(() =>
    getCornerStyle(getShownPlacement(item, draggedItem.get()), BOTTOM_RIGHT_DEGREES, canvasSize),
  );

  const getItemAfterDrag = ({ translationX, translationY }: PanGestureHandlerEventPayload): Item => {
    const unitsPerPoint = ARTWORK_SIZE / canvasSize;
    const offset = { x: translationX * unitsPerPoint, y: translationY * unitsPerPoint };
    return transformItem(item, getCornerDragChange(item.placement, offset));
  };
  const handlePan = Gesture.Pan()
    .withTestId('handle-pan')
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((event) => onDrag(getItemAfterDrag(event)))
    .onEnd((event) => onChange(getItemAfterDrag(event)));

  return (
    <>
      <Animated.View style={[styles.control, removeStyle]}>
        <Touchable label="Remove" onPress={onRemove} style={styles.control}>
          <View style={styles.knob}>
            <Icon name="trash" size={18} color="danger" />
          </View>
        </Touchable>
      </Animated.View>
      <GestureDetector gesture={handlePan}>
        <Animated.View
          accessible
          // iOS derives no adjustable trait from `role="slider"`.
          accessibilityRole="adjustable"
          aria-label="Resize and turn"
          aria-valuenow={item.placement.size}
          aria-valuemin={0}
          aria-valuemax={ARTWORK_SIZE}
          accessibilityActions={SCREEN_READER_ACTIONS.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const action = SCREEN_READER_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
            if (action) onChange(transformItem(item, action.change));
          }}
          style={[styles.control, handleStyle]}
        >
          <View style={[styles.knob, styles.handleKnob]}>
            <Icon name="sync" size={20} />
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  control: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
    boxShadow: `0 1px 6px ${colors.scrim}`,
  },
  handleKnob: { backgroundColor: colors.primary },
}));
