import { countLimit } from '@haulgate/domain';
import { Text, View } from 'react-native';
import { radius, space, themedStyles, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  iconTone: Tone | 'text';
  count: number;
  countTone: Tone;
}

export const formatCount = (count: number) =>
  count < countLimit ? String(count) : `${countLimit - 1}+`;

/** Its control must say the count in its own label. */
export function CountedIcon({ icon, iconTone, count, countTone }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const isQuiet = countTone === 'neutral';
  return (
    <View aria-hidden>
      <Icon name={icon} size={23} tone={iconTone} />
      {count > 0 && (
        <View style={styles.corner}>
          <View
            style={[
              styles.bubble,
              { backgroundColor: isQuiet ? colors.hairline : colors[countTone].ink },
            ]}
          >
            <Text
              allowFontScaling={false}
              style={[styles.count, { color: isQuiet ? colors.text : colors.onPrimary }]}
            >
              {formatCount(count)}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  corner: {
    position: 'absolute',
    top: -7,
    left: -2,
    width: 48,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    minWidth: 19,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  count: { fontSize: 11, lineHeight: 16, fontWeight: '800', textAlign: 'center' },
}));
