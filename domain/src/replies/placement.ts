import { z } from 'zod';
import { rateBases, warningCodes } from '../vocabulary';
import { id, moment, text } from './common';
import { masterReplies } from './masters';

export const warningReply = z.strictObject({ code: z.enum(warningCodes), message: text });
export type PlacementWarning = z.output<typeof warningReply>;

const rate = z.strictObject({
  rateAmount: z.number(),
  rateBasis: z.enum(rateBases),
  currency: text,
  distanceKm: z.number().nullable(),
});

const terms = rate.extend({
  vendorId: id,
  vendorName: text,
  vendorPhone: text,
  vehicleId: id,
  registrationNo: text,
  driverId: id,
  driverName: text,
  driverPhone: text,
  driverLicenceNo: text,
  total: z.number().nullable(),
});
export type PlacementTerms = z.output<typeof terms>;

export const placementReply = terms.extend({ id, shipmentId: id, liveAt: moment, createdBy: id });
export type Placement = z.output<typeof placementReply>;

/** An earlier placement on the lane, with its crew as the master lists have them now. */
export const lanePlacementReply = rate.extend({
  ...masterReplies,
  id,
  vehicleType: text,
  liveAt: moment,
});
export type LanePlacement = z.output<typeof lanePlacementReply>;

/** All that the live rules and the warnings need from the server. */
export const placementCheckReply = z.strictObject({
  vendor: masterReplies.vendor.nullable(),
  vehicle: masterReplies.vehicle.nullable(),
  driver: masterReplies.driver.nullable(),
  laneTotals: z.array(z.number()),
});
export type PlacementCheck = z.output<typeof placementCheckReply>;
