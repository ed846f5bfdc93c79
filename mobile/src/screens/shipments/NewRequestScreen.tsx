import type { RequestFields } from '@haulgate/domain';
import { useState } from 'react';
import { newId } from '../../api/creates';
import { RequestForm } from '../../features/shipments/RequestForm';
import { createRequest } from '../../features/shipments/shipmentApi';
import { useLeave } from '../../navigation/useLeave';
import { showToast } from '../../store/toast';

export function NewRequestScreen() {
  const leave = useLeave();
  const [id] = useState(newId);

  async function save(request: RequestFields): Promise<void> {
    const { reference, dispatcherId } = await createRequest(id, request);
    showToast(
      dispatcherId ? `${reference} sent` : `${reference} saved. There is no dispatcher yet.`,
    );
    leave();
  }

  return <RequestForm title="New request" submitLabel="Send request" onSave={save} />;
}
