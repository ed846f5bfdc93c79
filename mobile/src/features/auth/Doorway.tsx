import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Layer } from '../../components/Layer';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { readableColumn, space, themedStyles } from '../../theme';
import { GateScene } from './GateScene';

/** The frame of the screens before sign-in. */
export function Doorway({ tagline, children }: { tagline: string; children: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <Layer style={[styles.page, { paddingTop: top }]}>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scroll}
      >
        <GateScene height={Math.min(230, height * 0.28)} />
        <View style={[styles.ground, { paddingBottom: bottom }]}>
          <Column gap="lg" style={styles.form}>
            <Column gap="none" style={styles.name}>
              <Text kind="display" role="heading">
                Haul
                <Text kind="display" tone="primary">
                  gate
                </Text>
              </Text>
              <Text tone="neutral" style={styles.tagline}>
                {tagline}
              </Text>
            </Column>
            {children}
          </Column>
        </View>
      </ScrollView>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.primary.tint },
  scroll: { flexGrow: 1 },
  ground: { flexGrow: 1, backgroundColor: colors.card },
  form: { ...readableColumn, maxWidth: 440, padding: space.xl },
  tagline: { textAlign: 'center' },
  name: { alignItems: 'center' },
}));
