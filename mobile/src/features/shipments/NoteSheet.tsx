import {
  mayTakeStep,
  messages,
  milestoneInput,
  type ShipmentDetail,
  type ShipmentStep,
} from '@haulgate/domain';
import { useEffect, type ReactNode } from 'react';
import type { ButtonProps } from '../../components/Button';
import { BoundText } from '../../components/form/BoundText';
import { Submit } from '../../components/form/Submit';
import { useServerForm } from '../../components/form/useServerForm';
import { Sheet } from '../../components/Sheet';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useLeave } from '../../navigation/useLeave';
import { useMe } from '../../store/account';
import { showToast } from '../../store/toast';
import { ShipmentNews } from './ShipmentNews';
import { usePinnedShipment } from './usePinnedShipment';

const noteInput = milestoneInput.pick({ note: true });

interface Props {
  shipment: ShipmentDetail;
  step: ShipmentStep;
  title: string;
  noteLabel: string;
  button: Omit<ButtonProps, 'onPress'>;
  send: (seen: ShipmentDetail, note: string | null) => Promise<unknown>;
  children: (seen: ShipmentDetail) => ReactNode;
}

/** Confirms a step that takes an optional note. */
export function NoteSheet({ shipment, step, title, noteLabel, button, send, children }: Props) {
  const leave = useLeave();
  const { seen, attempt, news } = usePinnedShipment(shipment);
  const { form, control, submit } = useServerForm(noteInput, { note: '' }, ({ note }) =>
    attempt((pinned) => send(pinned, note)).then(leave),
  );
  const { isDirty } = form.formState;
  const isOvertaken = !mayTakeStep(step, useMe(), seen);
  useDiscardGuard(isDirty);

  // A colleague got there first. The sheet stays only if it holds a note that its author may want.
  useEffect(() => {
    if (!isOvertaken || isDirty) return;
    showToast(messages.versionConflict);
    leave();
  }, [isOvertaken, isDirty, leave]);

  return (
    <Sheet title={title} footer={<Submit action={submit} disabled={isOvertaken} {...button} />}>
      <ShipmentNews events={news} />
      {children(seen)}
      <BoundText control={control} name="note" label={noteLabel} multiline />
    </Sheet>
  );
}
