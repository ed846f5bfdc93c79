import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  title?: string;
  /** A link at the end of the title's line. */
  action?: ReactNode;
  /** For rows, which bring their own spacing. */
  isTight?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, action, isTight, style, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isTight && styles.tight, style]}>
      {title !== undefined && (
        <Row spread>
          <Text kind="caption" role="heading" aria-level={2}>
            {title}
          </Text>
          <View style={styles.action}>{action}</View>
        </Row>
      )}
      {children}
    </View>
  );
}

export function Hairline() {
  return <View style={useStyles().hairline} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
  tight: { gap: 0, paddingVertical: space.xs },
  // Keeps the link's full target without making the title's line taller.
  action: { marginVertical: -space.md },
  hairline: { height: 1, backgroundColor: colors.hairline },
}));
