import { DONE, type Handlers } from './handler';

export const accountsController: Handlers = {
  login: ({ body: { email, password }, address }, { limits, accounts }) =>
    limits.passwordAttempt(email, address, () => accounts.signIn(email, password)),

  previewInvitation: ({ body, address }, { limits, invitations }) =>
    limits.codeAttempt(address, () => invitations.preview(body.code)),

  async acceptInvitation({ body, address }, { limits, invitations }) {
    const signedIn = await limits.codeAttempt(address, () => invitations.accept(body));
    await limits.forgive(signedIn.user.email, address);
    return signedIn;
  },

  async logout(caller, { sessions }) {
    await sessions.end(caller);
    return DONE;
  },

  async changePassword({ body, address, ...caller }, { limits, accounts }) {
    await limits.passwordAttempt(caller.user.email, address, () =>
      accounts.changePassword(caller, body.currentPassword, body.password),
    );
    return DONE;
  },

  me: ({ user }) => user,
  updateMe: ({ user, body }, { accounts }) => accounts.updateProfile(user, body),
};
