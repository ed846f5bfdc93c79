import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import type { LayerProps } from './Layer';

/** The root of a screen or sheet. In a browser it holds the keyboard's focus while it is on top. */
export function Layer({ style, onEscape, children }: LayerProps) {
  const root = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useFocusEffect(
    useCallback(() => {
      const layer = root.current;
      if (!layer) return;
      layer.inert = false;
      // Returning to a text field would raise a phone's keyboard unasked.
      const control = lastFocused.current?.closest<HTMLElement>('button');
      if (!layer.contains(document.activeElement))
        (control?.isConnected ? control : layer).focus({ preventScroll: true });
      return () => {
        layer.inert = true;
      };
    }, []),
  );

  return (
    <div
      ref={root}
      tabIndex={-1}
      onFocus={(event) => (lastFocused.current = event.target)}
      // In the capture phase, because react-native-web's text fields stop their key events.
      onKeyDownCapture={(event) => event.key === 'Escape' && onEscape?.()}
      style={{ display: 'flex', flex: 1, minHeight: 0, outline: 'none', overflow: 'clip' }}
    >
      <View style={style}>{children}</View>
    </div>
  );
}
