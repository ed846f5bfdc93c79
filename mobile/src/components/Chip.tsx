import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface Props extends TapProps {
  label: string;
  endIcon?: IconName;
}

export function Chip({ label, isOn, endIcon, ...rest }: Props) {
  const styles = useStyles();
  const tone = isOn ? 'onPrimary' : 'neutral';
  return (
    <Tap aria-label={label} isOn={isOn} style={styles.target} {...rest}>
      <View style={[styles.pill, isOn && styles.on]}>
        <Text kind="label" tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={14} tone={tone} />}
      </View>
    </Tap>
  );
}

/** One line of chips, which scrolls when they do not fit. */
export function ChipStrip({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { maxWidth: 280, paddingVertical: space.xs, borderRadius: radius.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.primary.ink, backgroundColor: colors.primary.ink },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
}));
