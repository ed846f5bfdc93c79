import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { askForAlerts, usePushStatus } from './pushStatus';

const alertsOff = {
  tone: 'blue',
  icon: 'notifications-off-outline',
  text: 'Notifications are off. Alerts will only appear inside the app.',
} as const;

export function PushBanner() {
  const isShown = usePushStatus(
    ({ permission, isBannerDismissed }) => permission === 'denied' && !isBannerDismissed,
  );
  if (!isShown) return null;
  const dismiss = (
    <IconButton
      icon="close"
      label="Hide this notice"
      onPress={() => usePushStatus.setState({ isBannerDismissed: true })}
    />
  );
  return <Notice isBanner action={dismiss} {...alertsOff} />;
}

export function PushPanel() {
  const isOn = usePushStatus(({ permission }) => permission === 'granted');
  const [isBlocked, setBlocked] = useState(false);

  async function turnOn(): Promise<void> {
    if ((await askForAlerts()) === 'granted') return;
    setBlocked(true);
    if (Platform.OS !== 'web') await Linking.openSettings();
  }

  return (
    <Card title="Notifications">
      {isOn ? (
        <Notice
          tone="green"
          icon="notifications-outline"
          text="Notifications are on for this device."
        />
      ) : (
        <>
          <Notice {...alertsOff} />
          {isBlocked && (
            <Text kind="small">
              Allow them for Haulgate in this device’s settings, then tap here again.
            </Text>
          )}
          <Button label="Turn on notifications" look="soft" needsServer onPress={turnOn} />
        </>
      )}
    </Card>
  );
}
