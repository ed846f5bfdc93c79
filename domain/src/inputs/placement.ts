import { z } from 'zod';
import { editReasons, rateBases, warningCodes } from '../vocabulary';
import { currency, id, quantity, versioned } from './fields';

export const rateAmountField = quantity(
  'rate',
  0.01,
  999_999_999.99,
  'The rate must be greater than 0 and under 1,000,000,000.',
);

export const distanceField = quantity(
  'distance',
  0.01,
  20_000,
  'The distance must be greater than 0 and at most 20,000 km.',
);

export const placementInput = versioned
  .extend({
    vendorId: id('Choose a vendor.'),
    vehicleId: id('Choose a vehicle.'),
    driverId: id('Choose a driver.'),
    rateAmount: rateAmountField,
    rateBasis: z.enum(rateBases, { error: 'Choose a rate basis: trip, ton or km.' }),
    currency,
    distanceKm: distanceField.nullable().default(null),
    acceptWarnings: z.array(z.enum(warningCodes)).default([]),
    reason: z
      .enum(editReasons, { error: 'Choose one of the listed reasons.' })
      .nullable()
      .default(null),
  })
  .overwrite((input) => (input.rateBasis === 'km' ? input : { ...input, distanceKm: null }));
export type PlacementInput = z.output<typeof placementInput>;
