import type { Crew, EditReason, MasterKind } from '@haulgate/domain';
import { create } from 'zustand';
import { userStorage } from '../../services/userStorage';
import type { TypedRate } from './typedRate';

/** Only what the dispatcher changed, so that it lies over a colleague's edit and does not undo it. */
export interface Draft {
  /** Whole, since an amount means nothing under another basis or currency. */
  rate?: TypedRate;
  crew?: Crew;
  changedParts?: MasterKind[];
  /** How much of the timeline there was when it was last worked on. */
  eventsSeen?: number;
  reason?: EditReason | null;
  driverSource?: 'picked' | 'lastDriver';
}

const storageName = 'placement-drafts';
const mostDrafts = 50;

/** Unfinished placement forms by shipment, oldest first. Nothing here is ever sent by itself. */
export const useDrafts = create<Record<string, Draft | undefined>>(() => ({}));

export async function loadDrafts(): Promise<void> {
  useDrafts.setState((await userStorage().read<Record<string, Draft>>(storageName)) ?? {}, true);
}

export const forgetDrafts = () => useDrafts.setState({}, true);

/** Merges `edits` into the shipment's draft. Null removes it. */
export function editDraft(shipmentId: string, edits: Draft | null): void {
  const { [shipmentId]: draft, ...others } = useDrafts.getState();
  const kept = Object.entries(
    edits ? { ...others, [shipmentId]: { ...draft, ...edits } } : others,
  ).slice(-mostDrafts);
  useDrafts.setState(Object.fromEntries(kept), true);
  void userStorage().write(storageName, useDrafts.getState());
}
