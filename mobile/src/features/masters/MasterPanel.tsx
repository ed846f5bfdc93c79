import { brief, masterName, type MasterKind, type MasterRecord } from '@haulgate/domain';
import { Button } from '../../components/Button';
import { Card, Hairline } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { Row } from '../../components/Layout';
import { Failure } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { confirm } from '../../navigation/confirm';
import { useLeave } from '../../navigation/useLeave';
import { describeFacts } from '../history/describeFacts';
import { changeMaster, deleteMaster } from './masterApi';
import { typedValues } from './masterForms';
import { openMasterForm } from './MasterSheet';
import { Standing } from './Standing';

export function MasterPanel({ kind, record }: { kind: MasterKind; record: MasterRecord }) {
  const leave = useLeave();
  const { id, active, inUse } = record;
  const toggle = useAction(() => changeMaster(kind, id, { active: !active }));
  const remove = useAction(async () => {
    if (
      !(await confirm({
        title: `Delete ${brief(masterName(record))}?`,
        body: 'This cannot be undone.',
        yes: 'Delete',
      }))
    )
      return;
    await deleteMaster(kind, id);
    leave();
  });
  const [, ...facts] = describeFacts({
    ...typedValues(kind, record),
    vendorName: 'vendor' in record ? record.vendor.name : null,
  });

  return (
    <>
      <Row spread>
        <Text kind="title" numberOfLines={3}>
          {masterName(record)}
        </Text>
        <Standing record={record} />
      </Row>
      <Card
        title="Details"
        action={
          <Button
            label="Edit"
            look="link"
            needsServer
            onPress={() => openMasterForm(kind, { record })}
          />
        }
      >
        <FactGrid facts={facts} />
        <Hairline />
        <SwitchRow
          label="Active"
          hint={
            inUse
              ? 'In use, so it can be deactivated but not deleted.'
              : `Only an active ${kind} can be placed.`
          }
          isChecked={active}
          needsServer
          onPress={toggle.run}
        />
        <Failure error={toggle.error ?? remove.error} />
        {!inUse && (
          <Button
            label={`Delete ${kind}`}
            icon="trash-outline"
            look="soft"
            tone="red"
            needsServer
            onPress={remove.run}
          />
        )}
      </Card>
    </>
  );
}
