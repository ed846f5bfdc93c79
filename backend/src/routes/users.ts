import { newUserInput, userChangeInput } from '@haulgate/domain';
import { searchQuery } from '@haulgate/domain/queries';
import { invitedUserReply, pageOf, userReply } from '@haulgate/domain/replies';
import { changeUser } from '../services/users/changeUser';
import { inviteAgain, inviteNewUser } from '../services/users/inviteUser';
import { readUser, readUsers } from '../services/users/readUsers';
import { route } from './route';

const duty = 'manageUsers';

export const userRoutes = [
  route(
    {
      call: 'GET /users',
      summary: 'List users',
      duty,
      input: searchQuery,
      reply: pageOf(userReply),
    },
    ({ context, caller, input }) => readUsers(context, caller, input),
  ),
  route(
    {
      call: 'POST /users',
      summary: 'Invite a user',
      duty,
      input: newUserInput,
      reply: invitedUserReply,
    },
    ({ context, caller, input }) => inviteNewUser(context, caller, input),
  ),
  route(
    { call: 'GET /users/:id', summary: 'Read a user', duty, reply: userReply },
    ({ context, caller, id }) => readUser(context, caller, id),
  ),
  route(
    {
      call: 'PATCH /users/:id',
      summary: 'Change a user',
      duty,
      input: userChangeInput,
      reply: userReply,
    },
    ({ context, caller, id, input }) => changeUser(context, caller, id, input),
  ),
  route(
    {
      call: 'POST /users/:id/invite',
      summary: 'Issue a new invitation',
      duty,
      reply: invitedUserReply,
    },
    ({ context, caller, id }) => inviteAgain(context, caller, id),
  ),
];
