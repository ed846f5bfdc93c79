import type {
  Driver,
  LanePlacement,
  Page,
  PlacementCheck,
  PlacementInput,
  Shipment,
  VehicleOption,
} from '@haulgate/domain';
import { api } from '../../api/client';
import { listQuery, recordQuery } from '../../api/queryClient';
import { takeStep } from '../shipments/shipmentApi';

export interface CrewOptions {
  vehicle: VehicleOption;
  driver: Driver;
}

export const laneQuery = (shipmentId: string) =>
  recordQuery<Page<LanePlacement>>({ topic: ['masters'], path: `/shipments/${shipmentId}/lane` });

export const optionsQuery = <Part extends keyof CrewOptions>(
  shipmentId: string,
  part: Part,
  query: { q?: string; vendorId?: string },
) =>
  listQuery<Page<CrewOptions[Part]>>({
    topic: ['masters'],
    path: `/shipments/${shipmentId}/${part}-options`,
    query,
  });

export const checkQuery = (
  shipmentId: string,
  query: { vendorId?: string; vehicleId?: string; driverId?: string; currency: string },
) =>
  recordQuery<PlacementCheck>({
    topic: ['masters'],
    path: `/shipments/${shipmentId}/placement-check`,
    query,
  });

export const sendPlacement = (
  seen: Shipment,
  placement: Omit<PlacementInput, 'version'>,
  isEdit: boolean,
) => takeStep(seen, '/placement', placement, isEdit ? api.put : api.post);
