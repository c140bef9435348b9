import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SPRING } from "#styles";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

/**
 * Fits `children` of `aspectRatio` into the window, with pinch, double-tap and
 * pan gestures. A vertical drag at scale 1 calls `onDismiss`.
 */
export function ZoomView({ aspectRatio, label, onDismiss, children }) {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const width = Math.min(windowWidth, windowHeight * aspectRatio);
  const height = width / aspectRatio;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  // Returns the offsets that keep the window point (x, y) fixed at `nextScale`.
  const calculateOffsets = (nextScale, x, y) => {
    "worklet";
    const ratio = nextScale / scale.get();
    return {
      x: (x - windowWidth / 2) * (1 - ratio) + offsetX.get() * ratio,
      y: (y - windowHeight / 2) * (1 - ratio) + offsetY.get() * ratio,
    };
  };

  const animateWithinBounds = (nextScale, { x, y }) => {
    "worklet";
    const maxX = Math.max(0, (width * nextScale - windowWidth) / 2);
    const maxY = Math.max(0, (height * nextScale - windowHeight) / 2);
    scale.set(withSpring(nextScale, SPRING));
    offsetX.set(withSpring(clamp(x, -maxX, maxX), SPRING));
    offsetY.set(withSpring(clamp(y, -maxY, maxY), SPRING));
  };

  const restoreBounds = () => {
    "worklet";
    animateWithinBounds(scale.get(), { x: offsetX.get(), y: offsetY.get() });
  };

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const { x, y } = calculateOffsets(nextScale, focalX, focalY);
      scale.set(nextScale);
      offsetX.set(x);
      offsetY.set(y);
    })
    .onEnd(restoreBounds);
  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(() => {
      if (scale.get() === 1 && Math.abs(offsetY.get()) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        restoreBounds();
      }
    });
  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      animateWithinBounds(nextScale, calculateOffsets(nextScale, x, y));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Race(
        doubleTapGesture,
        Gesture.Simultaneous(pinchGesture, panGesture)
      )}
    >
      <View collapsable={false} style={styles.area}>
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[{ width, height }, transformStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center", justifyContent: "center" },
});
