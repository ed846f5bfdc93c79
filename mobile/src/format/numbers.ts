import type { Rate } from '@haulgate/domain';

const plain = new Intl.NumberFormat(undefined, { maximumFractionDigits: 5 });
const moneyFormats = new Map<string, Intl.NumberFormat>();

export const formatQuantity = (value: number) => plain.format(value);

export const formatKg = (weightKg: number) => `${formatQuantity(weightKg)}\u00a0kg`;

/** Always two decimals, which is what is stored: a currency's own count could round them away. */
export function formatMoney(amount: number, currency: string): string {
  const format =
    moneyFormats.get(currency) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    });
  moneyFormats.set(currency, format);
  return format.format(amount);
}

export const formatRate = ({ rateAmount, rateBasis, currency }: Omit<Rate, 'distanceKm'>) =>
  `${formatMoney(rateAmount, currency)} per ${rateBasis}`;

export const formatTotal = (total: number | null, currency: string) =>
  total === null ? 'Unknown' : formatMoney(total, currency);
