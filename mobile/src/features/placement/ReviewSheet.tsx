import { editReasons, type EditReason, type PlacementWarning } from '@haulgate/domain';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { FactGrid, type Fact } from '../../components/FactGrid';
import { FieldError } from '../../components/Labelled';
import { Sheet } from '../../components/Sheet';
import { wordFor } from '../../format/words';
import { Warnings } from './Warnings';

interface Props {
  changesFor: (reason: EditReason | null) => Fact[];
  warnings: PlacementWarning[];
  needsReason: boolean;
  firstReason: EditReason | null;
  onSave: (review: { reason: EditReason | null }) => void;
}

export function ReviewSheet({ changesFor, warnings, needsReason, firstReason, onSave }: Props) {
  const [reason, setReason] = useState(firstReason);
  const [hasTried, setTried] = useState(false);
  const lacksReason = needsReason && !reason;
  const footer = (
    <>
      <FieldError
        message={
          hasTried && lacksReason ? 'Choose a reason: the truck was already received.' : undefined
        }
      />
      <Button
        label={warnings.length > 0 ? 'Accept and save' : 'Save changes'}
        needsServer
        onPress={() => (lacksReason ? setTried(true) : onSave({ reason }))}
      />
    </>
  );
  return (
    <Sheet title="Review changes" footer={footer}>
      <Warnings warnings={warnings} />
      <FactGrid facts={changesFor(reason)} />
      <Choices
        label={needsReason ? 'Reason' : 'Reason (optional)'}
        options={editReasons}
        nameOf={wordFor}
        value={reason}
        onChange={(chosen) => setReason(chosen === reason ? null : chosen)}
      />
    </Sheet>
  );
}
