import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type StyleProp, type ViewStyle } from 'react-native';

export interface LayerProps {
  style: StyleProp<ViewStyle>;
  onEscape?: () => void;
  children: ReactNode;
}

/** The root of a screen or sheet. On a phone it keeps its content above the keyboard. */
export function Layer({ style, onEscape, children }: LayerProps) {
  return (
    <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onEscape} style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}
