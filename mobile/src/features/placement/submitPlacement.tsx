import {
  changedFields,
  needsEditReason,
  pick,
  rateOf,
  termsOf,
  type EditReason,
  type PlacementTerms,
  type PlacementWarning,
  type ShipmentDetail,
} from '@haulgate/domain';
import { isRefusal } from '../../api/failures';
import { confirm } from '../../navigation/confirm';
import { openSheet } from '../../navigation/sheets';
import { showToast } from '../../store/toast';
import { changedFacts } from '../history/describeFacts';
import { editDraft, useDrafts } from './drafts';
import { sendPlacement } from './placementApi';
import { ReviewSheet } from './ReviewSheet';
import { Warnings } from './Warnings';

const accepts = (warnings: PlacementWarning[], { placement }: ShipmentDetail) =>
  confirm({
    title: 'Check before you go on',
    body: <Warnings warnings={warnings} />,
    yes: placement ? 'Accept and save' : 'Accept and go live',
    tone: 'primary',
  });

/** The server may know of a warning that the form did not. It is then shown, and asked about, in turn. */
async function sendAccepting(
  warnings: PlacementWarning[],
  seen: ShipmentDetail,
  terms: PlacementTerms,
  reason: EditReason | null,
): Promise<boolean> {
  const crewIds = pick(terms, ['vendorId', 'vehicleId', 'driverId']);
  const acceptWarnings = warnings.map(({ code }) => code);
  try {
    await sendPlacement(
      seen,
      { ...crewIds, ...rateOf(terms), reason, acceptWarnings },
      seen.placement !== null,
    );
    return true;
  } catch (error) {
    if (!isRefusal(error, 'needs_confirmation')) throw error;
    const { warnings: latest = [] } = error.details;
    return (await accepts(latest, seen)) && sendAccepting(latest, seen, terms, reason);
  }
}

/** Goes live or saves an edit, asking what must be asked. Answers false if the dispatcher backed out. */
export async function submitPlacement(
  seen: ShipmentDetail,
  termsFor: (reason: EditReason | null) => PlacementTerms,
  warnings: PlacementWarning[],
): Promise<boolean> {
  if (!seen.placement) {
    return (
      (warnings.length === 0 || (await accepts(warnings, seen))) &&
      sendAccepting(warnings, seen, termsFor(null), null)
    );
  }

  const before = termsOf(seen.placement);
  const differs = (reason: EditReason | null) => changedFields(before, termsFor(reason)).length > 0;
  if (!differs('correction')) {
    showToast('Nothing was changed');
    return true;
  }
  const review = await openSheet<{ reason: EditReason | null }>((close) => (
    <ReviewSheet
      changesFor={(reason) => changedFacts({ before, after: termsFor(reason) })}
      warnings={warnings}
      needsReason={needsEditReason(seen.status)}
      firstReason={differs(null) ? (useDrafts.getState()[seen.id]?.reason ?? null) : 'correction'}
      onSave={close}
    />
  ));
  if (!review) return false;
  editDraft(seen.id, review);
  return sendAccepting(warnings, seen, termsFor(review.reason), review.reason);
}
