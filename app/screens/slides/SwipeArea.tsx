import { useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

/** A finger must go this far to claim the touch, sideways for the deck or upright for scrolling. */
const CLAIM_DISTANCE = 16;
const TURN_DISTANCE = 60;

/** Its content follows a sideways drag. A drag that goes far enough turns the page. */
export function SwipeArea({ onSwipe, children }: { onSwipe: (step: 1 | -1) => void; children: ReactNode }): ReactNode {
  const [translateX] = useState(() => new Animated.Value(0));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-CLAIM_DISTANCE, CLAIM_DISTANCE])
    .failOffsetY([-CLAIM_DISTANCE, CLAIM_DISTANCE])
    .onUpdate(({ translationX }) => translateX.setValue(translationX))
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) > TURN_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
        // The next slide comes in from the other side.
        translateX.setValue(-translationX);
      }
      Animated.spring(translateX, { toValue: 0, bounciness: 0, useNativeDriver: Platform.OS !== 'web' }).start();
    });
  return (
    <GestureHandlerRootView style={styles.filling}>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <Animated.View collapsable={false} style={[styles.filling, { transform: [{ translateX }] }]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ filling: { flexGrow: 1 } });
