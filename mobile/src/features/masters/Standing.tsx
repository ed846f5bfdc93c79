import { excessKg, isHeld, type Driver, type Vehicle } from '@haulgate/domain';
import { Tag, type TagProps } from '../../components/Tag';
import { formatKg } from '../../format/numbers';
import { formatBriefMoment } from '../../format/times';
import type { Master } from './masterApi';

export const inactiveTag: TagProps = {
  label: 'Inactive',
  icon: 'pause-circle-outline',
  tone: 'neutral',
};

export function availabilityOf({ active, vendor, engagement }: Vehicle | Driver): TagProps {
  if (!active) return inactiveTag;
  if (!vendor.active) return { ...inactiveTag, label: 'Vendor inactive' };
  if (!engagement) return { label: 'Free', icon: 'checkmark-circle', tone: 'green' };
  const { reference, dispatchedAt } = engagement;
  if (isHeld(engagement) || !dispatchedAt)
    return { label: `On ${reference}`, icon: 'time-outline', tone: 'amber' };
  const when = formatBriefMoment(dispatchedAt).replace('Yesterday', 'yesterday');
  return { label: `Left ${when} on ${reference}`, icon: 'navigate-outline', tone: 'blue' };
}

/** Whether a record can be placed. A truck too small for `loadKg` is never called free. */
export function Standing({ record, loadKg = 0 }: { record: Master; loadKg?: number }) {
  if (!('engagement' in record)) return record.active ? null : <Tag {...inactiveTag} />;
  const excess = 'capacityKg' in record ? excessKg(record, loadKg) : 0;
  return (
    <>
      {(excess === 0 || record.engagement) && <Tag {...availabilityOf(record)} />}
      {excess > 0 && <Tag label={`${formatKg(excess)} over`} icon="warning-outline" tone="red" />}
    </>
  );
}
