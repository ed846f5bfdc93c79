import { brief, isHeld, type MasterKind, type Vendor } from '@haulgate/domain';
import { Button } from '../../components/Button';
import { Failure, Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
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
  const isBusyElsewhere =
    'engagement' in twin && twin.engagement !== null && isHeld(twin.engagement);
  return (
    <>
      <Notice tone="blue" text={`This ${kind} is already on your list.`} />
      <MasterRow record={twin} onPress={() => run({})} />
      <Failure error={error} />
      {newOwner && isBusyElsewhere && (
        <Text kind="small">It can move to another vendor once its shipment is dispatched.</Text>
      )}
      {newOwner && !isBusyElsewhere && (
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
