import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { LayerProps } from './Layer';

/** The root of a screen or sheet. In a browser it holds the keyboard's focus while it is on top. */
export function Layer({ style, onEscape, children }: LayerProps) {
  const root = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  const isOnTop = useIsFocused();

  useEffect(() => {
    const layer = root.current;
    if (!isOnTop || !layer || layer.contains(document.activeElement)) return;
    // Returning to a text field would raise a phone's keyboard unasked.
    const button = lastFocused.current?.closest('button');
    (button?.isConnected ? button : layer).focus({ preventScroll: true });
  }, [isOnTop]);

  return (
    <div
      ref={root}
      inert={!isOnTop}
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
