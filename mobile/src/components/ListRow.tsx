import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { Tile } from './Tile';

interface Props extends TapProps {
  icon?: IconName;
  tone?: Tone;
  /** Stands in the icon's place. */
  lead?: ReactNode;
  caption?: string;
  title: ReactNode;
  detail?: string;
  tags?: ReactNode;
  /** Null for a row that picks, and does not lead on. */
  endIcon?: IconName | null;
  isUnread?: boolean;
}

export function ListRow({
  icon,
  tone,
  lead,
  caption,
  title,
  detail,
  tags,
  endIcon = 'chevron-forward',
  isUnread,
  ...rest
}: Props) {
  return (
    <Tap style={styles.row} {...rest}>
      {icon ? <Tile icon={icon} tone={tone} /> : lead}
      <Column gap="none" fills>
        {caption !== undefined && <Text kind="caption">{caption}</Text>}
        <Row spread gap="xs">
          {typeof title === 'string' ? (
            <Text kind="strong" numberOfLines={2}>
              {title}
            </Text>
          ) : (
            title
          )}
          {tags}
        </Row>
        {detail ? (
          <Text kind="small" numberOfLines={3} style={styles.detail}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {isUnread && <Icon name="ellipse" size={12} tone="primary" />}
      {endIcon && <Icon name={endIcon} size={18} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  detail: { marginTop: 2 },
});
