import type { User } from '@haulgate/domain';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';

export function PersonCard({
  user: { name, email },
  detail = email,
}: {
  user: User;
  detail?: string;
}) {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} side={52} />
        <Column gap="none" fills>
          <Text kind="heading" numberOfLines={3}>
            {name}
          </Text>
          <Text kind="small" selectable>
            {detail}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
