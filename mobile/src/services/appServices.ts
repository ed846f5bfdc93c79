import type { Server } from '../api/server';
import type { PushService } from './pushService';

export interface AppServices {
  server: Server;
  push: PushService;
}

let handedIn: AppServices | undefined;

export function handIn(given: AppServices): void {
  handedIn = given;
}

export function services(): AppServices {
  if (!handedIn) throw new Error('The entry point has not handed in its services.');
  return handedIn;
}
