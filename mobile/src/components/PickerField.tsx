import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Labelled } from './Labelled';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { useFieldStyles } from './TextField';

interface Props extends Pick<TapProps, 'onPress'> {
  label: string;
  hidesLabel?: boolean;
  value: string | undefined;
  placeholder?: string;
  error?: string;
  isWrong?: boolean;
  icon?: IconName;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  label,
  hidesLabel,
  value,
  placeholder,
  error,
  isWrong = error !== undefined,
  icon = 'chevron-down',
  onPress,
}: Props) {
  const field = useFieldStyles();
  return (
    <Labelled label={hidesLabel ? undefined : label} error={error}>
      <Tap
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[field.box, styles.box, isWrong && field.wrong]}
      >
        <Text kind="input" tone={value ? 'text' : 'neutral'} numberOfLines={1}>
          {value ?? placeholder}
        </Text>
        <Icon name={icon} size={18} />
      </Tap>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', paddingRight: space.md },
});
