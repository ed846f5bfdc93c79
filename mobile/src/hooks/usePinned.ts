import { useState } from 'react';
import { isRefusal } from '../api/failures';

/**
 * Holds a record as it was when a form opened. Live updates do not move it, so a save over someone
 * else's change is refused. Only that refusal, which the user sees, moves it on to the latest.
 */
export function usePinned<Record>(opened: Record, latest: () => Record | undefined) {
  const [seen, setSeen] = useState(opened);
  const attempt = <Reply>(save: (seen: Record) => Promise<Reply>) =>
    save(seen).catch((error: unknown) => {
      if (isRefusal(error, 'version_conflict')) setSeen(latest() ?? seen);
      throw error;
    });
  return { seen, attempt };
}
