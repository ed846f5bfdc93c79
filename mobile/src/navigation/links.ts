import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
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
  // A form reloaded by its address still has its shipment to go back to.
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    const routes = state?.routes.flatMap((route) =>
      ['Placement', 'EditRequest'].includes(route.name)
        ? [{ name: 'Shipment', params: route.params }, route]
        : route,
    );
    return routes && { routes, index: routes.length - 1 };
  },
  // A sheet has no address of its own: a reload lands on the screen beneath it.
  getPathFromState(state, options) {
    const routes = state.routes.filter(({ name }) => name !== 'Sheet');
    if (routes.length === 0) return '/';
    return getPathFromState({ routes, index: routes.length - 1 } as typeof state, options);
  },
};
