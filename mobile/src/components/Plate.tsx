import { View } from 'react-native';
import { space, themedStyles } from '../theme';
import { Text } from './Text';

/** A registration number, drawn as the dispatcher sees it on the truck. */
export function Plate({ number }: { number: string }) {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <Text kind="strong" numberOfLines={2} style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
  number: { fontWeight: '800', letterSpacing: 0.8 },
}));
