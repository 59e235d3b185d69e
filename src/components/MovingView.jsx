// moti's main entry and its Skeleton use parts that React Native has deprecated or removed.
import { useMotify } from 'moti/author';
import Animated from 'react-native-reanimated';

/** A view that takes moti's `from`, `animate` and `transition`. */
export function MovingView({ style, children, ...motion }) {
  return <Animated.View style={[style, useMotify(motion).style]}>{children}</Animated.View>;
}
