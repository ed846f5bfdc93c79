import { brief } from '@haulgate/domain';
import { ListRow } from '../../components/ListRow';
import { Plate } from '../../components/Plate';
import { formatKg } from '../../format/numbers';
import { dotted } from '../../format/words';
import type { Master } from './masterApi';
import { Standing } from './Standing';

export const masterIcons = {
  vendor: 'business-outline',
  vehicle: 'truck-outline',
  driver: 'person-outline',
} as const;

export const masterSearchHints = {
  vendor: 'Name or phone',
  vehicle: 'Any part of the plate',
  driver: 'Name, phone or licence',
};

function detailOf(record: Master): string {
  if ('registrationNo' in record)
    return dotted(brief(record.vendor.name), formatKg(record.capacityKg), record.type);
  return 'licenceNo' in record
    ? dotted(brief(record.vendor.name), record.phone)
    : record.contactPhone;
}

interface Props {
  record: Master;
  onPress: () => void;
  loadKg?: number;
  hasChevron?: boolean;
}

export function MasterRow({ record, onPress, loadKg, hasChevron }: Props) {
  return (
    <ListRow
      title={'registrationNo' in record ? <Plate number={record.registrationNo} /> : record.name}
      detail={detailOf(record)}
      tags={<Standing record={record} loadKg={loadKg} />}
      endIcon={hasChevron ? undefined : null}
      onPress={onPress}
    />
  );
}
