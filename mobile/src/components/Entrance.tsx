import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { motionMs, sheetRise } from '../theme';

export interface EntranceProps extends ViewProps {
  from?: 'right' | 'below';
}

/** Raises a sheet. A phone's own stack slides in the screens. */
export function Entrance({ from, style, ...rest }: EntranceProps) {
  const rises = !useReducedMotion() && from === 'below';
  const [translateY] = useState(() => new Animated.Value(sheetRise));

  useEffect(() => {
    if (!rises) return;
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: motionMs,
      useNativeDriver: true,
    });
    rise.start();
    return () => rise.stop();
  }, [rises, translateY]);

  return <Animated.View style={[style, rises && { transform: [{ translateY }] }]} {...rest} />;
}
