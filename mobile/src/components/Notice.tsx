import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { wordsFor } from '../api/failures';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, space, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const icons = {
  blue: 'information-circle-outline',
  green: 'checkmark-circle-outline',
  amber: 'warning-outline',
  red: 'alert-circle-outline',
} as const;

interface Props {
  tone: keyof typeof icons;
  text: string;
  detail?: string;
  icon?: IconName;
  action?: ReactNode;
  /** Runs from edge to edge, under a header. */
  isBanner?: boolean;
}

export function Notice({ tone, text, detail, icon = icons[tone], action, isBanner }: Props) {
  const { tint, ink } = useColors()[tone];
  useAnnouncement(tone === 'red' ? text : undefined);
  return (
    <Row
      role={tone === 'red' ? 'alert' : 'status'}
      style={[
        isBanner ? styles.banner : styles.box,
        { backgroundColor: tint, borderColor: `${ink}33` },
      ]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Column gap="none" fills style={styles.words}>
        <Text kind="label" tone={tone}>
          {text}
        </Text>
        {detail !== undefined && (
          <Text kind="small" tone={tone}>
            {detail}
          </Text>
        )}
      </Column>
      {action}
    </Row>
  );
}

export function Failure({ error }: { error: unknown }) {
  return error ? <Notice tone="red" text={wordsFor(error)} /> : null;
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.md, borderRadius: radius.input, borderWidth: 1 },
  banner: { paddingHorizontal: space.lg, borderBottomWidth: 1 },
  words: { paddingVertical: space.sm },
});
