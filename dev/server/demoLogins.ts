import type { Role } from '@haulgate/domain';

export const demoPassword = 'demo-gate-password';

export interface DemoLogin {
  role: Role;
  name: string;
  email: string;
}

const loginsAt = (domain: string): DemoLogin[] => [
  { role: 'admin', name: 'Demo Admin', email: `admin@${domain}` },
  { role: 'bu', name: 'Demo Planner', email: `bu@${domain}` },
  { role: 'dispatcher', name: 'Day Dispatcher', email: `dispatcher@${domain}` },
  { role: 'dispatcher', name: 'Night Dispatcher', email: `dispatcher2@${domain}` },
  { role: 'cmu', name: 'Demo Monitor', email: `cmu@${domain}` },
];

export const demoOrganizations = [
  { name: 'Demo Steelworks', logins: loginsAt('steel.example') },
  { name: 'Demo Textiles', logins: loginsAt('textiles.example') },
];
