import {
  hasAtMostTwoDecimals,
  rateTotal,
  readAmount,
  readDistance,
  readWeight,
} from '@haulgate/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('amounts as people type them', () => {
  test.each([
    ['45000', 45_000],
    ['45,000', 45_000],
    ['1,25,000.50', 125_000.5],
    ['1,250,000', 1_250_000],
    ['1.250,50', 1250.5],
    ['1.250.000', 1_250_000],
    ['3,9', 3.9],
    ['45 000', 45_000],
    ['45\u202f000,5', 45_000.5],
    ["45'000.25", 45_000.25],
    ['₹45,000/-', 45_000],
    ['Rs. 45,000 /-', 45_000],
    ['rs.2150', 2150],
    ['45000 INR', 45_000],
    ['  2150. ', 2150],
    ['.5', 0.5],
    ['2150.500', 2150.5],
    ['४५०००', 45_000],
    ['４５，０００', 45_000],
    ['\u200e45000', 45_000],
  ])('%s is %d', (typed, value) => {
    expect(readAmount(typed, 'INR', 'en-IN')).toEqual({ value });
  });

  test.each([
    ['45.000', 'en-IN', /“\.” in 45\.000 could mark thousands or decimals/],
    ['45,000', 'de-DE', /“,” in 45,000 could mark thousands or decimals/],
    ['2150.505', 'en-IN', /at most 2 decimals/],
    ['0,125', 'de-DE', /at most 2 decimals/],
    ['1,25000', 'de-DE', /at most 2 decimals/],
    ['1,25000', 'en-IN', /out of place/],
    ['4,5000', 'en-IN', /out of place/],
    ['1250,000', 'en-IN', /out of place/],
    ['1250.000', 'de-DE', /out of place/],
    ['₹.450', 'en-IN', /Enter a number/],
    ['1,2,3', 'en-IN', /out of place/],
    ['12 34', 'en-IN', /out of place/],
    ['1,250,50', 'en-IN', /out of place/],
    ['$500', 'en-IN', /says \$, but the currency is INR/],
    ['-500', 'en-IN', /above 0/],
    ['45k', 'en-IN', /Enter a number/],
    ['1e5', 'en-IN', /Enter a number/],
    ['', 'en-IN', /Enter a number/],
  ])('%s in %s names its problem', (typed, locale, problem) => {
    expect(readAmount(typed, 'INR', locale).problem).toMatch(problem);
  });

  test('one separator before three digits groups where the locale groups with it', () => {
    expect(readAmount('45.000 €', 'EUR', 'de-DE')).toEqual({ value: 45_000 });
  });

  test('whatever a locale prints reads back in that locale', () => {
    const locales = fc.constantFrom(
      'en-US',
      'en-IN',
      'de-DE',
      'fr-FR',
      'de-CH',
      'pt-BR',
      'mr-IN',
      'ar-EG',
    );
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 2_000_000_000 }), locales, (hundredths, locale) => {
        const value = hundredths / 100;
        expect(readAmount(value.toLocaleString(locale), 'INR', locale)).toEqual({ value });
      }),
      { numRuns: 1000 },
    );
  });

  test('no digit is ever dropped or rounded', () => {
    const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(fc.stringMatching(/^[0-9., ]{1,11}$/), (typed) => {
        const { value } = readAmount(typed, 'INR', 'en-IN');
        fc.pre(value !== undefined);
        expect(significant(value.toFixed(2))).toBe(significant(typed));
        expect(hasAtMostTwoDecimals(value)).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });
});

test.each([
  ['14500 kg', 14_500],
  ['14,500KGS', 14_500],
  ['14.5 t', 14_500],
  ['1.1 MT', 1100],
  ['3,9', 3.9],
])('the weight %s is %d kg', (typed, value) => {
  expect(readWeight(typed, 'en-IN')).toEqual({ value });
});

test('a distance may carry its unit, and a weight may not carry a foreign one', () => {
  expect(readDistance('1,250 km', 'en-IN')).toEqual({ value: 1250 });
  expect(readWeight('500 lbs', 'en-IN').problem).toMatch(/Enter a number/);
});

describe('totals', () => {
  test.each([
    [{ rateAmount: 33_000, rateBasis: 'trip', distanceKm: null }, 14_500, 33_000],
    [{ rateAmount: 2150, rateBasis: 'ton', distanceKm: null }, 14_500, 31_175],
    [{ rateAmount: 2.01, rateBasis: 'ton', distanceKm: null }, 500, 1.01],
    [{ rateAmount: 1.15, rateBasis: 'km', distanceKm: 100.1 }, 1, 115.12],
    [{ rateAmount: 58, rateBasis: 'km', distanceKm: null }, 1, null],
  ])('%o for %d kg is %s', (rate, weightKg, total) => {
    expect(rateTotal(rate, weightKg)).toBe(total);
  });

  test('a per-ton total is the nearest hundredth, with a half going up', () => {
    fc.assert(
      fc.property(fc.bigInt(1n, 99_999_999_999n), fc.bigInt(100n, 10_000_000n), (rate, weight) => {
        const total = rateTotal(
          { rateAmount: Number(rate) / 100, rateBasis: 'ton' },
          Number(weight) / 100,
        );
        const excess = BigInt(total.toFixed(2).replace('.', '')) * 100_000n - rate * weight;
        expect(excess).toBeGreaterThan(-50_000n);
        expect(excess).toBeLessThanOrEqual(50_000n);
      }),
      { numRuns: 2000 },
    );
  });
});
