import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

export interface ButtonProps extends TapProps {
  label: string;
  icon?: IconName;
  look?: 'solid' | 'soft' | 'link';
  tone?: Tone;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  look = 'solid',
  tone = 'primary',
  isBusy,
  style,
  ...rest
}: ButtonProps) {
  const colors = useColors();
  const { ink, tint } = colors[tone];
  const inkTone = look === 'solid' ? 'onPrimary' : tone;
  const ground = look !== 'link' && [
    styles.filled,
    { backgroundColor: look === 'solid' ? ink : tint },
  ];
  return (
    <Tap aria-label={label} aria-busy={isBusy} style={[styles.button, ground, style]} {...rest}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={look === 'solid' ? colors.onPrimary : ink} />
      ) : (
        icon && <Icon name={icon} tone={inkTone} />
      )}
      <Text kind="strong" tone={inkTone} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  filled: {
    minHeight: size.button,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { textAlign: 'center' },
});
