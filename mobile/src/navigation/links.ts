import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import { tabNames } from '../features/shipments/statusTabs';
import { launchLink } from '../services/launchLink';
import type { Routes } from './routes';

const id = ':id([0-9a-fA-F-]+)';
const tabPaths = Object.fromEntries(
  tabNames.map((name) => [name, name.toLowerCase().replace(' ', '-')]),
);

export const links: LinkingOptions<Routes> = {
  prefixes: ['haulgate://'],
  getInitialURL: launchLink,
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: { screens: { ...tabPaths, Requested: '' } },
      NewRequest: 'new-request',
      Shipment: `shipments/${id}`,
      EditRequest: `shipments/${id}/edit`,
      Placement: `shipments/${id}/placement`,
      Snapshot: `snapshots/${id}`,
      Concern: `concerns/${id}`,
      Notifications: 'notifications',
      Menu: 'menu',
      Profile: 'profile',
      Masters: 'masters',
      Master: `masters/:kind(vendor|vehicle|driver)/${id}`,
      Users: 'users',
      User: `users/${id}`,
      Audit: 'audit',
    },
  },
  // A sheet has no address of its own: a reload lands on the screen beneath it.
  getPathFromState(state, options) {
    const routes = state.routes.filter(({ name }) => name !== 'Sheet');
    return getPathFromState({ routes, index: routes.length - 1 } as typeof state, options);
  },
};
