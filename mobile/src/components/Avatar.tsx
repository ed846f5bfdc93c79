import { Text, View } from 'react-native';
import { radius, size, themedStyles } from '../theme';

const initials = (name: string) =>
  name
    .split(' ', 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();

export function Avatar({ name, side = size.tile }: { name: string; side?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: side, height: side }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: side * 0.36 }]}>
        {initials(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary.tint,
  },
  initials: { color: colors.primary.ink, fontWeight: '800' },
}));
