import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { readableColumn, space } from '../theme';

export type ScrollHandle = Pick<ScrollView, 'scrollToEnd'>;

/** The scrolling body of a screen or sheet. It takes focus so that a keyboard can scroll it. */
export function Scroll({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollHandle> }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  useImperativeHandle(ref, () => ({ scrollToEnd: () => scroller.current?.scrollToEnd() }));

  // The keyboard shrinks this view, and iOS leaves a multiline field behind it.
  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, y, _width, height) =>
        scroller.current?.scrollTo({ y: Math.max(0, y + height + space.xl - layout.height) }),
      () => undefined,
    );
  }

  return (
    <ScrollView
      ref={scroller}
      {...(Platform.OS === 'ios' && { innerViewRef: content, onLayout: revealFocusedField })}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...readableColumn, gap: space.md, padding: space.lg },
});
