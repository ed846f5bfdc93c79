import { auditRoutes } from './audit';
import { authRoutes } from './auth';
import { concernRoutes } from './concerns';
import { masterRoutes } from './masters';
import { notificationRoutes } from './notifications';
import { placementRoutes } from './placement';
import { shipmentRoutes } from './shipments';
import { systemRoutes } from './system';
import { userRoutes } from './users';

export const routes = [
  ...authRoutes,
  ...shipmentRoutes,
  ...placementRoutes,
  ...concernRoutes,
  ...masterRoutes,
  ...userRoutes,
  ...auditRoutes,
  ...notificationRoutes,
  ...systemRoutes,
];
