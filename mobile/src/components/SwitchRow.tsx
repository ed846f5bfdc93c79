import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Column } from './Layout';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

/** The whole row is the switch, so it is easy to hit with a thumb. */
export function SwitchRow({
  label,
  hint,
  isChecked,
  ...rest
}: TapProps & { label: string; hint: string; isChecked: boolean }) {
  const styles = useStyles();
  return (
    <Tap role="switch" aria-label={label} aria-checked={isChecked} style={styles.row} {...rest}>
      <Column gap="none" fills>
        <Text kind="strong">{label}</Text>
        <Text kind="small">{hint}</Text>
      </Column>
      <View style={[styles.track, isChecked && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary.ink },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
}));
