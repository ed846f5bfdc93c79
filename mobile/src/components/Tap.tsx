import { useId } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useConnection } from '../store/connection';
import { size } from '../theme';
import { isStrayTap } from './doubleTap';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** For a control that stays on or off. */
  isOn?: boolean;
  /** Controls of one kin, such as every Back, may be tapped one straight after another. */
  kin?: string;
  /** Disables it while offline. */
  needsServer?: boolean;
}

/** The base of every control: large enough for a thumb, and visibly pressed or disabled. */
export function Tap({
  onPress,
  style,
  isOn,
  kin,
  needsServer = false,
  disabled,
  ...rest
}: TapProps) {
  const id = useId();
  const isDisabled = useConnection((state) => needsServer && state.isOffline) || Boolean(disabled);
  return (
    <Pressable
      role="button"
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      disabled={isDisabled}
      onPress={(event) => {
        if (!isStrayTap(kin ?? id, event)) onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
