import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { hideToast, useToast } from '../store/toast';
import { radius, space, themedStyles } from '../theme';
import { Text } from './Text';

const shownForMs = 4000;

/** Lies over the header's title, where it hides no control. */
export function Toast() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, shownForMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.lane, { top: top + space.sm }]}>
      {toast && (
        <View style={styles.bubble}>
          <Text kind="label" style={styles.text}>
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lane: { position: 'absolute', left: 52, right: 52, alignItems: 'center', pointerEvents: 'none' },
  bubble: {
    minWidth: 160,
    maxWidth: '100%',
    padding: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    boxShadow: colors.floatShadow,
  },
  text: { color: colors.page, textAlign: 'center' },
}));
