import { brief, type MasterKind, type Vendor } from '@haulgate/domain';
import { Button } from '../../components/Button';
import { Failure, Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { changeMaster, type Master, type MasterEdits } from './masterApi';
import { MasterRow } from './MasterRow';

interface Props {
  kind: MasterKind;
  twin: Master;
  /** The vendor that the new record was meant for. */
  vendor: Vendor | null;
  onTake: (record: Master) => void;
}

/** Offers the record that already exists in another spelling. */
export function TwinOffer({ kind, twin, vendor, onTake }: Props) {
  const { run, isBusy, error } = useAction((edits: MasterEdits) =>
    changeMaster(kind, twin.id, { ...edits, active: true }).then(onTake),
  );
  const newOwner = 'vendorId' in twin && twin.vendorId !== vendor?.id && vendor;
  return (
    <>
      <Notice tone="blue" text={`This ${kind} is already on your list.`} />
      <MasterRow record={twin} onPress={() => run({})} />
      <Failure error={error} />
      {newOwner && (
        <Button
          label={`Move to ${brief(newOwner.name)}`}
          look="soft"
          needsServer
          onPress={() => run({ vendorId: newOwner.id })}
        />
      )}
      <Button
        label={twin.active ? 'Use this one' : 'Reactivate and use'}
        needsServer
        isBusy={isBusy}
        onPress={() => run({})}
      />
    </>
  );
}
