import type {PropsWithChildren, ReactElement} from 'react';
import Animated, {FadeIn, LinearTransition} from 'react-native-reanimated';

const ENTERING = FadeIn.duration(200);
const LAYOUT = LinearTransition.duration(200);

/**
 * Fades a new list item in, and slides it when its neighbours change. A `CardList` cannot use it,
 * because its recycled rows would animate while it scrolls.
 */
export function ItemTransition({children}: PropsWithChildren): ReactElement {
  return (
    <Animated.View entering={ENTERING} layout={LAYOUT}>
      {children}
    </Animated.View>
  );
}
