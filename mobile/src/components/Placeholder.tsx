import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isRefusal, wordsFor } from '../api/failures';
import { useIsOffline } from '../store/connection';
import { radius, readableColumn, space, themedStyles, type Tone } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Tile } from './Tile';

export interface PlaceholderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  action?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Placeholder({ icon, tone, title, hint, action }: PlaceholderProps) {
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      <Tile icon={icon} tone={tone} side={80} />
      <Text kind="heading" style={styles.centred}>
        {title}
      </Text>
      <Text kind="small" style={styles.centred}>
        {hint}
      </Text>
      {action}
    </View>
  );
}

function Skeleton() {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {[1, 2, 3].map((card) => (
        <Card key={card}>
          {(['35%', '70%', '55%'] as const).map((width) => (
            <View key={width} style={[styles.bone, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

/** Stands for a query that has no data yet: loading, offline or failed. */
export function Awaiting({
  query,
}: {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}) {
  if (useIsOffline()) {
    return (
      <Placeholder
        icon="cloud-offline-outline"
        tone="amber"
        title="Not saved on this device"
        hint="It will load by itself when you are back online."
      />
    );
  }
  if (!query.error || query.isFetching) return <Skeleton />;
  if (isRefusal(query.error, 'not_found')) {
    return (
      <Placeholder
        icon="search-outline"
        title={query.error.message}
        hint="Go back and look for it in the list."
      />
    );
  }
  const retry = <Button label="Retry" look="soft" icon="refresh" onPress={query.refetch} />;
  return (
    <Placeholder
      icon="alert-circle-outline"
      tone="red"
      title="This did not load"
      hint={wordsFor(query.error)}
      action={retry}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  placeholder: {
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  centred: { textAlign: 'center', maxWidth: '100%' },
  skeleton: { ...readableColumn, gap: space.md },
  bone: { height: 16, borderRadius: radius.pill, backgroundColor: colors.neutral.tint },
}));
