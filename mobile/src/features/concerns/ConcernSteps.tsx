import {
  isReopenable,
  mayTakeConcernStep,
  resolutionInput,
  type Actor,
  type ConcernDetail,
} from '@haulgate/domain';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { BoundText } from '../../components/form/BoundText';
import { Submit } from '../../components/form/Submit';
import { useServerForm } from '../../components/form/useServerForm';
import { Failure, Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { usePinned } from '../../hooks/usePinned';
import { openSheet } from '../../navigation/sheets';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useLeave } from '../../navigation/useLeave';
import { heldConcern, moveConcern } from './concernApi';

const noteInput = resolutionInput.pick({ resolutionNote: true });

function ResolveSheet({ concern }: { concern: ConcernDetail }) {
  const leave = useLeave();
  const { seen, attempt } = usePinned(concern, () => heldConcern(concern.id));
  const { form, control, submit } = useServerForm(noteInput, { resolutionNote: '' }, (note) =>
    attempt((pinned) => moveConcern(pinned, 'resolve', note)).then(leave),
  );
  useDiscardGuard(form.formState.isDirty);
  return (
    <Sheet
      title="Resolve this concern"
      footer={
        <Submit
          label="Resolve"
          icon="checkmark-done"
          disabled={seen.state === 'resolved'}
          action={submit}
        />
      }
    >
      {seen.state !== concern.state && (
        <Notice tone="blue" text={`This concern is now ${seen.state}.`} />
      )}
      <BoundText
        control={control}
        name="resolutionNote"
        label="Resolution note"
        multiline
        autoFocus
      />
    </Sheet>
  );
}

export const stepsOpenTo = (actor: Actor, concern: ConcernDetail) =>
  (['escalate', 'resolve', 'reopen'] as const).filter(
    (step) =>
      mayTakeConcernStep(step, actor, concern.shipment, concern) &&
      (step !== 'reopen' || isReopenable(concern.resolvedAt, new Date())),
  );

export function ConcernSteps({
  concern,
  steps,
}: {
  concern: ConcernDetail;
  steps: ReturnType<typeof stepsOpenTo>;
}) {
  const { run, isBusy, error } = useAction((step: 'escalate' | 'reopen') =>
    moveConcern(concern, step),
  );
  return (
    <>
      <Failure error={error} />
      <ButtonRow>
        {steps.includes('escalate') && (
          <Button
            label="Escalate"
            icon="arrow-up-circle-outline"
            look="soft"
            needsServer
            isBusy={isBusy}
            onPress={() => run('escalate')}
          />
        )}
        {steps.includes('resolve') && (
          <Button
            label="Resolve"
            icon="checkmark-done"
            needsServer
            onPress={() => openSheet(() => <ResolveSheet concern={concern} />)}
          />
        )}
        {steps.includes('reopen') && (
          <Button
            label="Reopen"
            icon="refresh"
            look="soft"
            needsServer
            isBusy={isBusy}
            onPress={() => run('reopen')}
          />
        )}
      </ButtonRow>
    </>
  );
}
