import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Tap } from './Tap';
import { Text } from './Text';

export interface ChoiceProps<Option extends string> {
  label: string;
  options: readonly Option[];
  nameOf: (option: Option) => string;
  value: Option | null | undefined;
  onChange: (option: Option) => void;
}

/** One of a few short options, side by side. */
export function Segments<Option extends string>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: ChoiceProps<Option>) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Tap
          key={option}
          isOn={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.on]}
        >
          <Text kind="strong" tone={option === value ? 'onPrimary' : 'text'}>
            {nameOf(option)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.input,
    backgroundColor: colors.primary.tint,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.input,
    borderWidth: 3,
    borderColor: colors.primary.tint,
  },
  on: { backgroundColor: colors.primary.ink },
}));
