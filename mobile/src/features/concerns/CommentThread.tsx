import { commentInput, mayTakeConcernStep, type ConcernDetail } from '@haulgate/domain';
import { useState } from 'react';
import { createOrAmend, newId } from '../../api/creates';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { BoundText } from '../../components/form/BoundText';
import { Submit } from '../../components/form/Submit';
import { useServerForm } from '../../components/form/useServerForm';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatBriefMoment } from '../../format/times';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useMe } from '../../store/account';
import { addComment } from './concernApi';

function CommentForm({
  concern,
  id,
  onSent,
}: {
  concern: ConcernDetail;
  id: string;
  onSent: () => void;
}) {
  const { form, control, submit } = useServerForm(commentInput, { body: '' }, ({ body }) =>
    createOrAmend(addComment(concern, { id, body }), () => addComment(concern, { body })).then(
      onSent,
    ),
  );
  useDiscardGuard(form.formState.isDirty);
  return (
    <>
      <BoundText
        control={control}
        name="body"
        label="Add a comment"
        multiline
        readOnly={submit.isBusy}
      />
      <Submit label="Send comment" icon="send-outline" look="soft" action={submit} />
    </>
  );
}

export function CommentThread({ concern }: { concern: ConcernDetail }) {
  const me = useMe();
  const [nextId, setNextId] = useState(newId);
  return (
    <Card title="Comments">
      {concern.comments.length === 0 && <Text tone="neutral">No comments yet.</Text>}
      {concern.comments.map(({ id, authorName, createdAt, body }) => (
        <Row key={id} gap="md" alignsTop>
          <Avatar name={authorName} />
          <Column gap="none" fills>
            <Row spread gap="xs">
              <Text kind="label">{authorName}</Text>
              <Text kind="small">{formatBriefMoment(createdAt)}</Text>
            </Row>
            <Text selectable>{body}</Text>
          </Column>
        </Row>
      ))}
      {mayTakeConcernStep('comment', me, concern.shipment, concern) && (
        <CommentForm key={nextId} id={nextId} concern={concern} onSent={() => setNextId(newId())} />
      )}
    </Card>
  );
}
