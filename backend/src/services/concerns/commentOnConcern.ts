import { commentInput } from '@haulgate/domain';
import { newId } from '../../core/keys';
import { idLock, lockAlone } from '../../database/locks';
import { findComment, insertComment } from '../../repositories/concerns';
import { requireRepeat } from '../requireRepeat';
import { concernStep } from './concernStep';

export const commentOnConcern = concernStep({
  step: 'comment',
  input: commentInput,
  async apply({ tx, caller, concern, at }, { id = newId(), body }) {
    const comment = { concernId: concern.id, authorId: caller.id, body };
    await lockAlone(tx.db, idLock(id));
    const saved = await findComment(tx.db, caller.orgId, id);
    if (saved) {
      requireRepeat(saved, comment, 'comment');
      return null;
    }
    await insertComment(tx.db, { ...comment, orgId: caller.orgId, id, createdAt: at });
    return {
      kind: 'concern_commented',
      concernId: concern.id,
      details: { note: body },
      after: { category: concern.category, comment: body },
    };
  },
});
