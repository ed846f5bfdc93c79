import { systemPush } from '@haulgate/push';
import { registerRootComponent } from 'expo';
import { httpServer } from './src/api/server';
import { releaseApiAddress } from './src/config/apiAddress';
import { createApp } from './src/createApp';
import { catchUp } from './src/features/notifications/alerts';

registerRootComponent(
  createApp({ server: httpServer(releaseApiAddress()), push: systemPush(catchUp) }),
);
