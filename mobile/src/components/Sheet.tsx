import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useEdges } from '../hooks/useKeyboardOpen';
import { radius, readableColumn, space, themedStyles } from '../theme';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { OfflineBanner } from './Screen';
import { Scroll } from './Scroll';
import { Text } from './Text';

interface Props {
  title: string;
  footer?: ReactNode;
  /** For content that scrolls by itself. The sheet then keeps one height while a search narrows it. */
  holdsList?: boolean;
  children: ReactNode;
}

export function Sheet({ title, footer, holdsList, children }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useEdges();
  const dismiss = () => navigation.goBack();
  return (
    <Layer onEscape={dismiss} style={[styles.scrim, { paddingTop: top + space.xl }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      <Entrance
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        from="below"
        style={[styles.sheet, holdsList && styles.tall, { paddingBottom: bottom }]}
      >
        <View style={styles.header}>
          <Text kind="title" role="heading" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Dismiss" onPress={dismiss} />
        </View>
        <OfflineBanner />
        {holdsList ? children : <Scroll>{children}</Scroll>}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Entrance>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...readableColumn,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { height: 640 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
