import type { GestureResponderEvent } from 'react-native';

const doubleTapMs = 350;
const thumbRadius = 24;

let last: { control: string; at: number; x: number; y: number } | undefined;

/**
 * Whether a press is the second half of a double tap, landing on a control that the first half put
 * under the thumb: Confirm where Mark loaded was, or the next row's Acknowledge.
 */
export function isStrayTap(control: string, event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no position.
  if (!x || !y) return false;
  const at = performance.now();
  if (
    last &&
    last.control !== control &&
    at - last.at < doubleTapMs &&
    Math.hypot(x - last.x, y - last.y) < thumbRadius
  )
    return true;
  last = { control, at, x, y };
  return false;
}
