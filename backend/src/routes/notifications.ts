import { notificationIdsInput, pushTokenInput } from '@haulgate/domain';
import { pageQuery } from '@haulgate/domain/queries';
import { deliveryReply, notificationPageReply } from '@haulgate/domain/replies';
import { collectDelivery } from '../services/notifications/collectDelivery';
import { markRead } from '../services/notifications/markRead';
import { readNotifications } from '../services/notifications/readNotifications';
import { registerDevice } from '../services/notifications/registerDevice';
import { route } from './route';

export const notificationRoutes = [
  route(
    {
      call: 'GET /notifications',
      summary: 'List my notifications',
      input: pageQuery,
      reply: notificationPageReply,
    },
    ({ context, caller, input }) => readNotifications(context, caller, input),
  ),
  route(
    {
      call: 'POST /notifications/read',
      summary: 'Mark some or all as read',
      input: notificationIdsInput,
      reply: notificationPageReply,
    },
    ({ context, caller, input }) => markRead(context, caller, input),
  ),
  route(
    { call: 'PUT /me/push-token', summary: 'Register this device', input: pushTokenInput },
    ({ context, caller, input }) => registerDevice(context, caller, input),
  ),
  route(
    {
      call: 'POST /me/deliveries',
      summary: 'Confirm alerts, and collect those still owed to this device',
      input: notificationIdsInput,
      reply: deliveryReply,
    },
    ({ context, caller, input }) => collectDelivery(context, caller, input),
  ),
];
