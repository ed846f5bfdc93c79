import type { Status } from '@haulgate/domain';

const tab = <Icon extends string>(icon: Icon, statuses: Status[], whenEmpty: string) => ({
  icon,
  statuses,
  whenEmpty,
});

export const statusTabs = {
  Requested: tab('time', ['requested'], 'New requests wait here to be acknowledged.'),
  Acknowledged: tab(
    'checkmark-circle',
    ['acknowledged'],
    'Acknowledged requests wait here for a truck.',
  ),
  Placed: tab('truck', ['placed'], 'Shipments wait here until their truck is received.'),
  'In progress': tab('cube', ['received', 'loaded'], 'Received and loaded trucks show here.'),
  Dispatched: tab('navigate', ['dispatched'], 'Shipments that have left wait here to be closed.'),
  Closed: tab('archive', ['closed', 'cancelled'], 'Closed and cancelled shipments are kept here.'),
};

export type TabName = keyof typeof statusTabs;

export const tabNames = Object.keys(statusTabs) as TabName[];

export const tabFilter = (name: TabName) => ({ status: statusTabs[name].statuses.join() });
