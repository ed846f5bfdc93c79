/** Words that the customer's specification fixes. */
export const messages = {
  accountInactive: 'Your account is not active. Contact your administrator.',
  transitionNotAllowed: 'Action not allowed in current status',
  versionConflict: 'Shipment was updated, refreshing',
  noShipments: 'No shipments yet. Create your first request.',
  offline: 'Offline, showing last loaded data',
} as const;
