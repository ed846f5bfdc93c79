import type { MasterFields, MasterKind, MasterRecord, Masters, Page } from '@haulgate/domain';
import { api } from '../../api/client';
import { createOrAmend } from '../../api/creates';
import { listQuery, queryClient, recordQuery, refresh } from '../../api/queryClient';

export type Master = Masters[MasterKind];
export type MasterEdits = Partial<
  MasterFields['vendor'] & MasterFields['vehicle'] & MasterFields['driver']
>;

export const mastersQuery = <Kind extends MasterKind>(
  kind: Kind,
  query: { q?: string; vendorId?: string; active?: true },
) =>
  listQuery<Page<Masters[Kind]>>({
    topic: ['masters'],
    path: `/${kind}s`,
    query,
    isKept: !query.q,
  });

export const masterQuery = <Kind extends MasterKind>(kind: Kind, id: string) =>
  recordQuery<MasterRecord<Kind>>({ topic: ['masters'], path: `/${kind}s/${id}`, isKept: true });

function adopt(kind: MasterKind, record: MasterRecord): MasterRecord {
  queryClient.setQueryData(masterQuery(kind, record.id).queryKey, record);
  void refresh('masters');
  return record;
}

export const readMaster = (kind: MasterKind, id: string) =>
  api.get<MasterRecord>(`/${kind}s/${id}`);

export const changeMaster = async (kind: MasterKind, id: string, edits: MasterEdits) =>
  adopt(kind, await api.patch(`/${kind}s/${id}`, edits));

export const addMaster = (kind: MasterKind, id: string, fields: MasterEdits) =>
  createOrAmend(
    api.post<MasterRecord>(`/${kind}s`, { ...fields, id }).then((record) => adopt(kind, record)),
    () => changeMaster(kind, id, fields),
  );

export async function deleteMaster(kind: MasterKind, id: string): Promise<void> {
  await api.delete(`/${kind}s/${id}`);
  queryClient.removeQueries(masterQuery(kind, id));
  void refresh('masters');
}
