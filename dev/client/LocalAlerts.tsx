import { Card } from '@haulgate/mobile/src/components/Card';
import { ListRow } from '@haulgate/mobile/src/components/ListRow';
import type { PushAlert } from '@haulgate/mobile/src/services/pushService';
import { ColorsContext, schemes, size, space, useScheme } from '@haulgate/mobile/src/theme';
import Constants from 'expo-constants';
import { useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { localPush, removeAlert, useLocalAlerts } from './localPush';

const shownForMs = 6000;

function LocalAlert({ alert: { id, title, body, shipmentId } }: { alert: PushAlert }) {
  useEffect(() => {
    // One that came in the background waits to be seen.
    const timer = setInterval(
      () => AppState.currentState === 'active' && removeAlert(id),
      shownForMs,
    );
    return () => clearInterval(timer);
  }, [id]);

  function follow(): void {
    removeAlert(id);
    localPush.fireOpen(shipmentId);
  }

  return (
    <Card isTight style={styles.alert}>
      <ListRow
        icon="notifications"
        aria-label={`Alert: ${title}`}
        title={title}
        detail={body}
        onPress={follow}
      />
    </Card>
  );
}

/** Draws the local push's alerts where a system would draw its own. */
export function LocalAlerts() {
  const alerts = useLocalAlerts((state) => state.alerts);
  return (
    <ColorsContext value={schemes[useScheme()]}>
      <View style={styles.tray}>
        {alerts.map((alert) => (
          <LocalAlert key={alert.id} alert={alert} />
        ))}
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  tray: {
    position: 'absolute',
    top: Constants.statusBarHeight + size.header,
    right: 0,
    width: '100%',
    maxWidth: 420,
  },
  alert: { marginHorizontal: space.sm, marginTop: space.xs, boxShadow: schemes.light.floatShadow },
});
