import { useEffect, useState, type ComponentProps } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useNativeDriver, useReducedMotion } from '@/platform/animation';

interface Props extends Omit<ViewProps, 'style'> {
  motion: 'flip' | 'rise' | 'pop';
  style?: ComponentProps<typeof Animated.View>['style'];
}

/** Plays once, when mounted. The content is there from the first frame. Reduced motion fades. */
export function Appear({ motion, style, ...props }: Props) {
  const [progress] = useState(() => new Animated.Value(0));
  const reduced = useReducedMotion();

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: motion === 'pop' ? 450 : 220,
      easing: Easing.out(motion === 'pop' ? Easing.back(2) : Easing.cubic),
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, motion]);

  const between = (...outputRange: number[] | string[]) =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  const fade = { opacity: between(0.3, 1) };
  const moving = {
    flip: { transform: [{ perspective: 1600 }, { rotateY: between('-80deg', '0deg') }] },
    rise: { ...fade, transform: [{ translateY: between(10, 0) }] },
    pop: { transform: [{ scale: between(0.6, 1) }] },
  };
  return <Animated.View {...props} style={[style, reduced ? fade : moving[motion]]} />;
}
