import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';
import { isRefusal } from './failures';

/** A form makes its record's id itself, so that trying again after a time-out makes no duplicate. */
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });

/** If an earlier try was saved unseen and the form has changed since, carries on as an edit. */
export const createOrAmend = <Reply>(creating: Promise<Reply>, amend: () => Promise<Reply>) =>
  creating.catch((error: unknown) => {
    if (isRefusal(error, 'already_saved')) return amend();
    throw error;
  });
