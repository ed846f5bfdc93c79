import type { PlacementWarning } from '@haulgate/domain';
import { Notice } from '../../components/Notice';

export function Warnings({ warnings }: { warnings: PlacementWarning[] }) {
  return warnings.map(({ code, message }) => <Notice key={code} tone="amber" text={message} />);
}
