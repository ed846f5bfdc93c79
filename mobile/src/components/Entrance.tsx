import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { motionMs } from '../theme';

/** Slides its content in once, from `x` and `y` away. */
export function Entrance({ x = 0, y = 0, style, ...rest }: ViewProps & { x?: number; y?: number }) {
  const isStill = useReducedMotion() || (x === 0 && y === 0);
  const [offset] = useState(() => new Animated.ValueXY({ x, y }));

  useEffect(() => {
    if (isStill) return;
    const slide = Animated.timing(offset, {
      toValue: { x: 0, y: 0 },
      duration: motionMs,
      easing: Easing.out((progress) => Easing.cubic(progress)),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [isStill, offset]);

  return (
    <Animated.View
      style={[style, !isStill && { transform: offset.getTranslateTransform() }]}
      {...rest}
    />
  );
}
