export interface PushAlert {
  id: string;
  title: string;
  body: string;
  /** Null when the alert sums up several shipments. */
  shipmentId: string | null;
}

export type PushPermission = 'granted' | 'denied';

/** Shows the backend's deliveries on this device. Each entry point hands in its own. */
export interface PushService {
  requestPermission(): Promise<PushPermission>;
  /** The permission as it stands, with no prompt. */
  readPermission(): Promise<PushPermission>;
  /** Answers a token that names this device, or null if it cannot show alerts. */
  register(): Promise<string | null>;
  /** Also removes the alerts that are still showing. */
  unregister(): Promise<void>;
  show(alert: PushAlert): Promise<void>;
  /** Calls `handler` for each tapped alert, one tapped before this call included. Answers how to stop. */
  onOpen(handler: (shipmentId: string | null) => void): () => void;
}
