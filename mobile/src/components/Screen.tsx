import { messages } from '@haulgate/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEdges } from '../hooks/useKeyboardOpen';
import { formatMoment } from '../format/times';
import { useIsOffline } from '../store/connection';
import { readableColumn, size, space, themedStyles } from '../theme';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Notice } from './Notice';
import { Text } from './Text';

interface Props {
  title: string;
  /** Takes the back button's place on the first screen, which also leaves the bottom edge to its tabs. */
  start?: ReactNode;
  end?: ReactNode;
  /** Fixed at the bottom, under the thumb. */
  footer?: ReactNode;
  /** When what is shown was loaded, for the offline banner. */
  loadedAt?: number;
  children: ReactNode;
}

export function OfflineBanner({ loadedAt }: Pick<Props, 'loadedAt'>) {
  if (!useIsOffline()) return null;
  const detail = loadedAt ? `Loaded: ${formatMoment(new Date(loadedAt).toISOString())}` : undefined;
  return (
    <Notice
      isBanner
      tone="amber"
      icon="cloud-offline-outline"
      text={messages.offline}
      detail={detail}
    />
  );
}

export function Screen({ title, start, end, footer, loadedAt, children }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useEdges();
  return (
    <Layer style={[styles.page, { paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.header, { paddingTop: top, minHeight: size.header + top }]}>
        {start ?? (
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        )}
        <Text kind="heading" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <View style={styles.end}>{end}</View>
      </View>
      <OfflineBanner loadedAt={loadedAt} />
      <Entrance
        role="main"
        from={start ? undefined : 'right'}
        style={[styles.body, !footer && !start && { paddingBottom: bottom }]}
      >
        {children}
      </Entrance>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </Layer>
  );
}

/** Search and filters, which stay in place above a list. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <View style={useStyles().toolbar}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  title: { flex: 1, textAlign: 'center' },
  end: { minWidth: size.target },
  body: { flex: 1 },
  toolbar: {
    ...readableColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  footer: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  footerContent: {
    ...readableColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
