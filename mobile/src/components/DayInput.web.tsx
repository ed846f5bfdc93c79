import { View } from 'react-native';
import { size, space, useColors, useScheme } from '../theme';
import type { DayInputProps } from './dayInputProps';
import { useFieldStyles } from './TextField';

export function DayInput({ label, value, onChange, earliest, isWrong }: DayInputProps) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.box, isWrong && styles.wrong]}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={isWrong}
        value={value}
        min={earliest}
        max="9999-12-31"
        onChange={(event) => onChange(event.target.value)}
        style={{ ...bare, color: useColors().text, colorScheme: useScheme() }}
      />
    </View>
  );
}

const bare = {
  flex: 1,
  minWidth: 0,
  minHeight: size.target,
  padding: `0 ${space.sm}px 0 0`,
  border: 0,
  background: 'none',
  font: '1rem -apple-system, "Segoe UI", Roboto, sans-serif',
};
