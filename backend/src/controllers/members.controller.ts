import { DONE, type Handlers } from './handler';

export const membersController: Handlers = {
  team: ({ user }, { members }) => members.team(user),
  invite: ({ user, body }, { members }) => members.invite(user, body.email, body.role),
  changeRole: ({ user, id, body }, { members }) => members.changeRole(user, id, body.role),
  resetPassword: ({ user, id }, { members }) => members.resetPassword(user, id),

  async removeMember({ user, id }, { members }) {
    await members.remove(user, id);
    return DONE;
  },

  async revokeInvitation({ user, id }, { members }) {
    await members.revokeInvitation(user, id);
    return DONE;
  },
};
