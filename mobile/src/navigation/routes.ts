import type { MasterKind } from '@haulgate/domain';
import {
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  SignIn: undefined;
  Invitation: undefined;
  Home: NavigatorScreenParams<Record<string, undefined>> | undefined;
  Shipment: { id: string };
  NewRequest: undefined;
  EditRequest: { id: string };
  Placement: { id: string };
  Snapshot: { id: string };
  Concern: { id: string };
  Notifications: undefined;
  Menu: undefined;
  Profile: undefined;
  Masters: undefined;
  Master: { kind: MasterKind; id: string };
  Users: undefined;
  User: { id: string };
  Audit: { shipmentId?: string } | undefined;
  Sheet: { serial: number };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const navigation = createNavigationContainerRef<Routes>();

type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? [Name, Routes[Name]?]
    : [Name, Routes[Name]];
}[keyof Routes];

/** Opens a screen on top, unless a double tap has just opened it. */
export function open(...[name, params]: Destination): void {
  const top = navigation.getCurrentRoute();
  if (top?.name === name && JSON.stringify(top.params) === JSON.stringify(params)) return;
  navigation.dispatch(StackActions.push(name, params));
}
