import {
  distanceField,
  rateAmountField,
  readAmount,
  readDistance,
  type Rate,
  type RateBasis,
} from '@haulgate/domain';
import { readTyped } from '../../components/form/typedNumber';
import { formatQuantity } from '../../format/numbers';

export interface TypedRate {
  amount: string;
  rateBasis: RateBasis;
  currency: string;
  distance: string;
}

export const asTypedRate = ({ rateAmount, rateBasis, currency, distanceKm }: Rate): TypedRate => ({
  amount: formatQuantity(rateAmount),
  rateBasis,
  currency,
  distance: distanceKm === null ? '' : formatQuantity(distanceKm),
});

/** The rate that was typed, or null with what is wrong with each part. */
export function readRate({ amount, rateBasis, currency, distance }: TypedRate) {
  const money = readTyped(amount, 'rate', (text) => readAmount(text, currency), rateAmountField);
  const length =
    rateBasis === 'km' && distance.trim()
      ? readTyped(distance, 'distance', readDistance, distanceField)
      : undefined;
  const isWhole = money.value !== undefined && !length?.problem;
  const rate: Rate | null = isWhole
    ? { rateAmount: money.value, rateBasis, currency, distanceKm: length?.value ?? null }
    : null;
  return { rate, amountProblem: money.problem, distanceProblem: length?.problem };
}
