import { dayIn, shiftDay } from '@haulgate/domain';

export const tomorrow = () => shiftDay(dayIn('Asia/Kolkata', new Date()), 1);

export const aRequest = (fields = {}) => ({
  origin: 'Pune',
  destination: 'Hyderabad',
  material: 'Steel coils',
  weightKg: 14_500,
  vehicleType: '32 ft multi-axle',
  requiredDate: tomorrow(),
  ...fields,
});

export const aPlacement = ({ vendor, vehicle, driver }, fields = {}) => ({
  vendorId: vendor.id,
  vehicleId: vehicle.id,
  driverId: driver.id,
  rateAmount: 2150,
  rateBasis: 'ton',
  currency: 'INR',
  ...fields,
});

let serial = 1000;

export async function addCrew(user, { vendor: given, vendorName, vehicle, driver } = {}) {
  const number = (serial += 1);
  const vendor =
    given ??
    (await user.post('/vendors', {
      name: vendorName ?? `Vendor ${number}`,
      contactPhone: '020 5550 0100',
    }));
  return {
    vendor,
    vehicle: await user.post('/vehicles', {
      vendorId: vendor.id,
      registrationNo: `MH 20 ZZ ${number}`,
      type: '32 ft multi-axle',
      capacityKg: 18_000,
      ...vehicle,
    }),
    driver: await user.post('/drivers', {
      vendorId: vendor.id,
      name: `Driver ${number}`,
      phone: '+91 00000 11111',
      licenceNo: `LIC ${number}`,
      ...driver,
    }),
  };
}

export const nextPaths = {
  requested: 'acknowledge',
  acknowledged: 'placement',
  placed: 'milestones/received',
  received: 'milestones/loaded',
  loaded: 'milestones/dispatched',
  dispatched: 'close',
};

export const act = (user, shipment, path, body = {}) =>
  user.post(`/shipments/${shipment.id}/${path}`, { version: shipment.version, ...body });

export const tryAct = (user, shipment, path, body = {}) =>
  user.call('POST', `/shipments/${shipment.id}/${path}`, { version: shipment.version, ...body });

export async function advance({ dispatcher }, from, status, { crew, placement } = {}) {
  let shipment = from;
  while (shipment.status !== status) {
    const path = status === 'cancelled' ? 'cancel' : nextPaths[shipment.status];
    const body =
      path === 'placement' ? aPlacement(crew ?? (await addCrew(dispatcher)), placement) : {};
    shipment = await act(dispatcher, shipment, path, body);
  }
  return shipment;
}

export const shipmentIn = async (team, status, { request, ...options } = {}) =>
  advance(team, await team.bu.post('/shipments', aRequest(request)), status, options);

export const aConcern = {
  category: 'delay',
  severity: 'high',
  description: 'Truck has not reported',
};

export const actOnConcern = (user, concern, path, body = {}) =>
  user.post(`/concerns/${concern.id}/${path}`, { version: concern.shipment.version, ...body });

export async function readAll(user, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await user.get(`${path}${cursor && `&cursor=${cursor}`}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
