import type { Caller, Context } from '@haulgate/backend/core/context';
import { acceptInvitation } from '@haulgate/backend/services/auth/acceptInvitation';
import { identifyCaller } from '@haulgate/backend/services/auth/identifyCaller';
import { addMaster } from '@haulgate/backend/services/masters/addMaster';
import { createOrganization } from '@haulgate/backend/services/users/createOrganization';
import { inviteNewUser } from '@haulgate/backend/services/users/inviteUser';
import { found, invitationKey, type InvitedUser, type Role } from '@haulgate/domain';
import { demoFleet } from './demoFleet';
import { demoOrganizations, demoPassword, type DemoLogin } from './demoLogins';
import { addDemoShipments, type Team, type Truck } from './demoShipments';

async function join(context: Context, { inviteCode }: InvitedUser): Promise<Caller> {
  const input = { code: invitationKey(inviteCode), password: demoPassword };
  const { accessToken } = await acceptInvitation(context, input, '127.0.0.1');
  return identifyCaller(context, accessToken);
}

async function addTeam(context: Context, name: string, logins: DemoLogin[]): Promise<Team> {
  const members: Caller[] = [];
  for (const login of logins) {
    const organization = {
      name,
      timeZone: 'Asia/Kolkata',
      currency: 'INR',
      adminName: login.name,
      adminEmail: login.email,
    };
    const invited = members[0]
      ? await inviteNewUser(context, members[0], login)
      : await createOrganization(context, organization);
    members.push(await join(context, invited));
  }
  const first = (role: Role) =>
    found(
      members.find((member) => member.role === role),
      role,
    );
  return {
    admin: first('admin'),
    bu: first('bu'),
    dispatcher: first('dispatcher'),
    cmu: first('cmu'),
  };
}

async function addFleet(context: Context, admin: Caller): Promise<Truck[]> {
  const fleet: Truck[] = [];
  // No Indian number starts with 00000, so a tap on Call reaches nobody.
  const phone = (number: number) => `+91 00000 ${String(number).padStart(5, '0')}`;
  for (const [index, { vendor: name, trucks }] of demoFleet.entries()) {
    const vendor = await addMaster(context, admin, 'vendor', {
      name,
      contactPhone: phone(900 + index),
      active: true,
    });
    const owned = { vendorId: vendor.id, active: true };
    for (const [registrationNo, type, capacityKg] of trucks) {
      const number = fleet.length + 1;
      const vehicle = await addMaster(context, admin, 'vehicle', {
        ...owned,
        registrationNo,
        type,
        capacityKg,
      });
      const driver = await addMaster(context, admin, 'driver', {
        ...owned,
        name: `Sample Driver ${number}`,
        phone: phone(number),
        licenceNo: `XX00 2019${String(number).padStart(7, '0')}`,
      });
      fleet.push({
        type,
        crew: { vendorId: vendor.id, vehicleId: vehicle.id, driverId: driver.id },
      });
    }
  }
  return fleet;
}

/** Fills an empty database through the real services, on a clock wound back to give it a past. */
export async function loadDemoData(context: Context): Promise<void> {
  const threeWeeksAgo = { ...context, now: () => new Date(Date.now() - 21 * 86_400_000) };
  for (const { name, logins } of demoOrganizations) {
    const team = await addTeam(threeWeeksAgo, name, logins);
    await addDemoShipments(context, team, await addFleet(threeWeeksAgo, team.admin));
  }
}
