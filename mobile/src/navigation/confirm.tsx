import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import type { Tone } from '../theme';
import { openSheet } from './sheets';

interface Question {
  title: string;
  body: ReactNode;
  yes: string;
  no?: string;
  tone?: Tone;
}

export async function confirm({
  title,
  body,
  yes,
  no = 'Go back',
  tone = 'red',
}: Question): Promise<boolean> {
  const answer = await openSheet<boolean>((close) => (
    <Sheet
      title={title}
      footer={
        <ButtonRow>
          <Button label={no} look="soft" onPress={() => close(false)} />
          <Button label={yes} tone={tone} onPress={() => close(true)} />
        </ButtonRow>
      }
    >
      {typeof body === 'string' ? <Text>{body}</Text> : body}
    </Sheet>
  ));
  return answer === true;
}
