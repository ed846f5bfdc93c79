import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  return message ? (
    <Text kind="label" tone="red" role="alert">
      {message}
    </Text>
  ) : null;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, children }: Props) {
  return (
    <Column gap="xs">
      {label !== undefined && <Text kind="caption">{label}</Text>}
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && <Text kind="small">{hint}</Text>}
    </Column>
  );
}
