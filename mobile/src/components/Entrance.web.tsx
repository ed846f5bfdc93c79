import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { motionMs, sheetRise, space } from '../theme';
import type { EntranceProps } from './Entrance';

/** The browser's own animation, which runs off the main thread while the new content is still being built. */
export function Entrance({ from, ...rest }: EntranceProps) {
  const isReduced = useReducedMotion();
  const view = useRef<View & HTMLElement>(null);

  useLayoutEffect(() => {
    if (!from || isReduced) return;
    view.current?.animate(
      { transform: [startsAt[from], 'none'] },
      { duration: motionMs, easing: 'ease-out' },
    );
  }, [from, isReduced]);

  return <View ref={view} {...rest} />;
}

const startsAt = { right: `translateX(${space.xxl}px)`, below: `translateY(${sheetRise}px)` };
