import {
  brief,
  draftTerms,
  laneName,
  mayTakeStep,
  type EditReason,
  type ShipmentDetail,
} from '@haulgate/domain';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { isRefusal } from '../../api/failures';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Failure, Notice } from '../../components/Notice';
import { Awaiting } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Text } from '../../components/Text';
import { formatKg } from '../../format/numbers';
import { formatDay, nameOfDay } from '../../format/times';
import { dotted } from '../../format/words';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useLeave } from '../../navigation/useLeave';
import { useMe } from '../../store/account';
import { Overtaken, ShipmentNews } from '../shipments/ShipmentNews';
import { usePinnedShipment } from '../shipments/usePinnedShipment';
import { CrewCard } from './CrewCard';
import { editDraft, useDrafts } from './drafts';
import { PlacementFooter } from './PlacementFooter';
import { RateCard } from './RateCard';
import { RecentOnLane } from './RecentOnLane';
import { submitPlacement } from './submitPlacement';
import { liveRules, usePlacementForm } from './usePlacementForm';
import { Warnings } from './Warnings';

export function PlacementForm({ shipment }: { shipment: ShipmentDetail }) {
  const me = useMe();
  const today = useToday();
  const leave = useLeave();
  const { seen, attempt, news } = usePinnedShipment(
    shipment,
    useDrafts.getState()[shipment.id]?.eventsSeen,
  );
  const { weightKg, requiredDate, placement: live } = seen;
  const form = usePlacementForm(seen);
  const [openedOnDraft, setOpenedOnDraft] = useState(form.hasDraft);
  const repeat = useStableCallback(form.repeat);
  const [hasTried, setTried] = useState(false);
  const missing = liveRules.flatMap((rule) => form.blockers[rule] ?? []).join(' ');
  const isOpenToMe = mayTakeStep(live ? 'editPlacement' : 'place', me, shipment);
  const amountField = useRef<TextInput>(null);

  // The reply to Go live was lost, and a live update shows that it went through.
  const hasGoneLive = hasTried && !live && shipment.placement?.createdBy === me.id;
  useEffect(() => {
    if (!hasGoneLive) return;
    leave();
    editDraft(shipment.id, null);
  }, [hasGoneLive, leave, shipment.id]);

  const submit = useAction(async () => {
    const { vendor, vehicle, driver } = form.crew;
    const { rate } = form.reading;
    setTried(true);
    if (missing === form.reading.amountProblem) amountField.current?.focus();
    if (missing || !vendor || !vehicle || !driver || !rate) return;
    const termsFor = (reason: EditReason | null) =>
      draftTerms({ vendor, vehicle, driver }, rate, weightKg, live, reason);
    try {
      if (!(await attempt((pinned) => submitPlacement(pinned, termsFor, form.warnings)))) return;
    } catch (error) {
      if (isRefusal(error, 'invalid')) void form.check.refetch();
      throw error;
    }
    leave();
    form.clear();
  });

  function startOver(): void {
    form.clear();
    setOpenedOnDraft(false);
    setTried(false);
  }

  const footer = form.isCrewKnown && (
    <>
      {!isOpenToMe && <Overtaken status={shipment.status} />}
      {hasTried && missing ? (
        <Notice tone="red" text={missing} />
      ) : (
        <Failure error={submit.error} />
      )}
      <PlacementFooter
        form={form}
        label={live ? 'Review changes' : 'Go live'}
        icon={live ? 'swap-horizontal' : 'flash-outline'}
        disabled={!isOpenToMe}
        isBusy={submit.isBusy}
        onPress={submit.run}
      />
    </>
  );

  return (
    <Screen title={live ? 'Edit placement' : 'Placement'} footer={footer}>
      <Scroll>
        <Column gap="none">
          <Text kind="heading">{laneName(seen)}</Text>
          <Text kind="small">
            {dotted(
              seen.reference,
              formatKg(weightKg),
              brief(seen.vehicleType),
              nameOfDay(requiredDate, today) ?? formatDay(requiredDate),
            )}
          </Text>
        </Column>
        <ShipmentNews events={news} />
        {openedOnDraft && (
          <Notice
            tone="blue"
            text="Your unsent draft is back."
            action={<Button label="Start over" look="link" onPress={startOver} />}
          />
        )}
        {!live && <RecentOnLane shipmentId={seen.id} onUse={repeat} />}
        {form.isCrewKnown ? (
          <>
            <CrewCard shipment={seen} form={form} showsMissing={hasTried} />
            {form.note !== undefined && <Notice tone="blue" text={form.note} />}
            <Warnings warnings={form.warnings.filter(({ code }) => code !== 'rate_unusual')} />
            <RateCard
              amountRef={amountField}
              form={form}
              weightKg={weightKg}
              showsMissing={hasTried}
            />
            <Warnings warnings={form.warnings.filter(({ code }) => code === 'rate_unusual')} />
          </>
        ) : (
          <Awaiting query={form.check} />
        )}
      </Scroll>
    </Screen>
  );
}
