import { changedFields, pick, type MasterKind, type Masters, type Vendor } from '@haulgate/domain';
import { useState } from 'react';
import { newId } from '../../api/creates';
import { isRefusal } from '../../api/failures';
import { Button } from '../../components/Button';
import { BoundText } from '../../components/form/BoundText';
import { Submit } from '../../components/form/Submit';
import { useServerForm } from '../../components/form/useServerForm';
import { PickerField } from '../../components/PickerField';
import { PickerSheet } from '../../components/PickerSheet';
import { Sheet } from '../../components/Sheet';
import { useSearch, useSearchedList } from '../../hooks/useSearch';
import { openSheet } from '../../navigation/sheets';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { SuggestedText } from '../shipments/SuggestedText';
import {
  addMaster,
  changeMaster,
  mastersQuery,
  readMaster,
  type Master,
  type MasterEdits,
} from './masterApi';
import { masterForms, startFromSearch, typedValues } from './masterForms';
import { MasterRow, masterSearchHints } from './MasterRow';
import { TwinOffer } from './TwinOffer';

// The form and the vendor picker each open the other, so they share a file.

interface Opening {
  /** The record to edit. Without one, the form adds. */
  record?: Master;
  start?: MasterEdits;
  vendor?: Vendor | null;
}

function MasterSheet({
  kind,
  record,
  start,
  onSaved,
  ...opening
}: Opening & { kind: MasterKind; onSaved: (saved: Master) => void }) {
  const { schema, fields } = masterForms[kind];
  const [id] = useState(newId);
  const [vendor, setVendor] = useState(
    record && 'vendor' in record ? record.vendor : (opening.vendor ?? null),
  );
  const [twin, setTwin] = useState<Master>();

  async function offerTwin(error: unknown): Promise<void> {
    if (!isRefusal(error, 'duplicate') || !error.details.existingId) throw error;
    setTwin(await readMaster(kind, error.details.existingId));
  }

  const typed = typedValues(kind, record ?? { ...start, vendorId: vendor?.id });
  const { form, control, submit } = useServerForm(schema, typed, (values) =>
    // Only what was changed here is sent, so a colleague's change to another field stands.
    record
      ? changeMaster(kind, record.id, pick(values, changedFields(record, values))).then(onSaved)
      : addMaster(kind, id, values).then(onSaved, offerTwin),
  );
  useDiscardGuard(form.formState.isDirty);

  async function chooseVendor(): Promise<void> {
    const chosen = await pickVendor();
    if (!chosen) return;
    setVendor(chosen);
    form.setValue('vendorId', chosen.id, { shouldDirty: true, shouldValidate: true });
  }

  const title = `${record ? 'Edit' : 'New'} ${kind}`;
  if (twin) {
    return (
      <Sheet title={title}>
        <TwinOffer kind={kind} twin={twin} vendor={vendor} onTake={onSaved} />
        <Button label="Back to the form" look="link" onPress={() => setTwin(undefined)} />
      </Sheet>
    );
  }

  const firstEmpty = fields.find(({ name }) => !typed[name]);
  return (
    <Sheet title={title} footer={<Submit label={`Save ${kind}`} action={submit} />}>
      {fields.map((field) =>
        field.name === 'type' ? (
          <SuggestedText key={field.name} control={control} suggests="vehicleType" {...field} />
        ) : (
          <BoundText
            key={field.name}
            control={control}
            autoFocus={field === firstEmpty}
            onSubmitEditing={submit.run}
            {...field}
          />
        ),
      )}
      {kind !== 'vendor' && (
        <PickerField
          label="Vendor"
          value={vendor?.name}
          placeholder="Choose a vendor"
          error={form.formState.errors.vendorId?.message}
          onPress={chooseVendor}
        />
      )}
    </Sheet>
  );
}

/** Opens the one form for master records, inline or from Masters. Answers the record to carry on with. */
export const openMasterForm = <Kind extends MasterKind>(kind: Kind, opening: Opening) =>
  openSheet<Masters[Kind]>((close) => (
    <MasterSheet kind={kind} onSaved={(saved) => close(saved as Masters[Kind])} {...opening} />
  ));

export function AddInline<Kind extends MasterKind>({
  kind,
  onAdded,
  ...opening
}: Opening & { kind: Kind; onAdded: (record: Masters[Kind]) => void }) {
  const add = () => openMasterForm(kind, opening).then((record) => record && onAdded(record));
  return <Button label={`Add a new ${kind}`} icon="add" look="soft" needsServer onPress={add} />;
}

function VendorPicker({ onPick }: { onPick: (vendor: Vendor) => void }) {
  const search = useSearch();
  return (
    <PickerSheet
      title="Choose a vendor"
      placeholder={masterSearchHints.vendor}
      search={search}
      query={useSearchedList(mastersQuery('vendor', { q: search.q, active: true }))}
      renderRow={(vendor) => <MasterRow record={vendor} onPress={() => onPick(vendor)} />}
      emptyHint="You can add a new vendor below."
      footer={
        <AddInline kind="vendor" start={startFromSearch(search.field.value)} onAdded={onPick} />
      }
    />
  );
}

export const pickVendor = () => openSheet<Vendor>((close) => <VendorPicker onPick={close} />);
