import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

export const Tile = memo(function Tile({
  icon,
  tone = 'primary',
  side = size.tile,
}: {
  icon: IconName;
  tone?: Tone;
  side?: number;
}) {
  const backgroundColor = useColors()[tone].tint;
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius: side / 3.4, backgroundColor },
      ]}
    >
      <Icon name={icon} tone={tone} size={side / 2} />
    </View>
  );
});

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
