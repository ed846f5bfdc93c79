import { mayTakeStep, milestones, type ShipmentDetail, type ShipmentStep } from '@haulgate/domain';
import { isRefusal } from '../../api/failures';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Failure } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { open } from '../../navigation/routes';
import { openSheet } from '../../navigation/sheets';
import { useMe } from '../../store/account';
import { showToast } from '../../store/toast';
import { RaiseConcernSheet } from '../concerns/RaiseConcernSheet';
import { eventLooks } from '../history/eventLooks';
import { MilestoneSheet } from './MilestoneSheet';
import { takeStep } from './shipmentApi';

/** The refreshed shipment may have no buttons left to show a message beside. */
function toastConflict(error: unknown): void {
  if (!isRefusal(error, 'version_conflict')) throw error;
  showToast(error.message);
}

/** The one next step that this user may take, beside Raise concern. */
export function NextSteps({ shipment }: { shipment: ShipmentDetail }) {
  const me = useMe();
  const may = (step: ShipmentStep) => mayTakeStep(step, me, shipment);
  const { run, isBusy, error } = useAction((path: string) =>
    takeStep(shipment, path).catch(toastConflict),
  );
  const milestone = milestones.find(may);
  const isOutdated = isRefusal(error, 'open_concerns') && shipment.openConcernCount === 0;

  return (
    <>
      {!isOutdated && <Failure error={error} />}
      <ButtonRow>
        <Button
          label="Raise concern"
          look="soft"
          needsServer
          onPress={() => openSheet(() => <RaiseConcernSheet shipment={shipment} />)}
        />
        {may('acknowledge') && (
          <Button
            label="Acknowledge"
            icon="checkmark"
            needsServer
            isBusy={isBusy}
            onPress={() => run('/acknowledge')}
          />
        )}
        {may('place') && (
          <Button
            label="Create placement"
            icon="truck-outline"
            needsServer
            onPress={() => open('Placement', { id: shipment.id })}
          />
        )}
        {milestone && (
          <Button
            label={`Mark ${milestone}`}
            icon={eventLooks[milestone].icon}
            needsServer
            onPress={() =>
              openSheet(() => <MilestoneSheet shipment={shipment} milestone={milestone} />)
            }
          />
        )}
        {may('close') && (
          <Button
            label="Close"
            icon="archive-outline"
            needsServer

            isBusy={isBusy}
            onPress={() => run('/close')}
          />
        )}
      </ButtonRow>
    </>
  );
}
