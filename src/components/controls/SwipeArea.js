import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

/** The content follows the finger by this fraction of the drag. */
const DRAG_RATIO = 0.3;

/** Calls `onSwipe(1)` for a swipe to the left and `onSwipe(-1)` for one to the right. */
export function SwipeArea({ testID, onSwipe, onActiveChange, style, children }) {
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => onActiveChange?.(true))
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      offsetX.set(withTiming(0, { duration: 150 }));
      onActiveChange?.(false);
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        onSwipe(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[style, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
