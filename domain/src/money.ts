import type { RateBasis } from './vocabulary';

export interface Rate {
  rateAmount: number;
  rateBasis: RateBasis;
  currency: string;
  distanceKm: number | null;
}

export const hasAtMostTwoDecimals = (value: number) => Math.round(value * 100) / 100 === value;

export const toHundredths = (value: number) => BigInt(Math.round(value * 100));

function multiplyHalfUp(amount: number, quantity: number, quantityPerUnit: bigint): number {
  const divisor = 100n * quantityPerUnit;
  return Number((toHundredths(amount) * toHundredths(quantity) + divisor / 2n) / divisor) / 100;
}

/** What the trip costs at this rate, or null when a per-km rate has no distance. */
export function rateTotal(rate: Omit<Rate, 'currency'>, weightKg: number): number | null {
  switch (rate.rateBasis) {
    case 'trip':
      return rate.rateAmount;
    case 'ton':
      return multiplyHalfUp(rate.rateAmount, weightKg, 1000n);
    case 'km':
      return rate.distanceKm === null ? null : multiplyHalfUp(rate.rateAmount, rate.distanceKm, 1n);
  }
}

/** ISO 4217's currencies. Listed here because Hermes has no `Intl.supportedValuesOf`. */
export const currencies = (
  'AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD ' +
  'CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD ' +
  'GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD ' +
  'KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO ' +
  'NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE ' +
  'SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VED VES VND ' +
  'VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG'
).split(' ');
