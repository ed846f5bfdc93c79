import {
  masterFields,
  masterKinds,
  newMasterInput,
  type MasterFields,
  type MasterKind,
  type Masters,
} from '@haulgate/domain';
import { masterQuery } from '@haulgate/domain/queries';
import { masterRecordReplies, masterReplies, pageOf } from '@haulgate/domain/replies';
import type { z } from 'zod';
import { addMaster } from '../services/masters/addMaster';
import { changeMaster } from '../services/masters/changeMaster';
import { deleteMaster } from '../services/masters/deleteMaster';
import { readMaster, readMasters } from '../services/masters/readMasters';
import { route } from './route';

const duty = 'manageMasters';

export const masterRoutes = masterKinds.flatMap((kind) => {
  const reply: z.ZodType<Masters[MasterKind]> = masterRecordReplies[kind];
  const whole: z.ZodType<MasterFields[MasterKind]> = newMasterInput[kind];
  const edits: z.ZodType<Partial<MasterFields[MasterKind]>> = masterFields[kind].partial();
  return [
    route(
      {
        call: `GET /${kind}s`,
        summary: `List ${kind}s`,
        duty,
        input: masterQuery,
        reply: pageOf(masterReplies[kind]),
      },
      ({ context, caller, input }) => readMasters(context, caller, kind, input),
    ),
    route(
      { call: `POST /${kind}s`, summary: `Add a ${kind}`, duty, input: whole, reply },
      ({ context, caller, input }) => addMaster(context, caller, kind, input),
    ),
    route(
      { call: `GET /${kind}s/:id`, summary: `Read a ${kind}`, duty, reply },
      ({ context, caller, id }) => readMaster(context, caller, kind, id),
    ),
    route(
      { call: `PATCH /${kind}s/:id`, summary: `Change a ${kind}`, duty, input: edits, reply },
      ({ context, caller, id, input }) => changeMaster(context, caller, kind, id, input),
    ),
    route(
      { call: `DELETE /${kind}s/:id`, summary: `Delete an unused ${kind}`, duty },
      ({ context, caller, id }) => deleteMaster(context, caller, kind, id),
    ),
  ];
});
