import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TagProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A state, as an icon and a word beside its colour. */
export const Tag = memo(function Tag({ label, icon, tone }: TagProps) {
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[tone].tint }]}>
      <Icon name={icon} size={13} tone={tone} />
      <Text kind="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
  },
});
