import { View } from 'react-native';
import { useKeyboardOpen } from '../hooks/useKeyboardOpen';
import { radius, readableColumn, space, themedStyles } from '../theme';
import { Button, type ButtonProps } from './Button';

const reach = 120;

/** Hovers over the end of a list, under the thumb. */
export function FloatingButton(props: ButtonProps) {
  const styles = useStyles();
  if (useKeyboardOpen()) return null;
  return (
    <View style={styles.anchor}>
      <View style={styles.float}>
        <Button icon="add" needsServer style={styles.button} {...props} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Android sends no touch outside a parent's bounds, so this covers the button.
  anchor: { ...readableColumn, height: reach, marginTop: -reach, pointerEvents: 'box-none' },
  float: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    maxWidth: '90%',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: colors.floatShadow,
  },
  button: { borderRadius: radius.pill, paddingRight: space.xl },
}));
