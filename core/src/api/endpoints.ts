import { z } from 'zod';
import * as accounts from './accounts';
import { draftFormSchema, draftSchema, healthSchema } from './drafts';
import { exportJobSchema, exportRequestSchema } from './exports';
import * as sync from './sync';

export const API_ROOT = '/api/v1';

export interface Endpoint {
  method: 'get' | 'post' | 'patch' | 'delete';
  /** Under `API_ROOT`; `{id}` is a UUID. */
  path: string;
  summary: string;
  access: 'anyone' | 'member' | 'admin';
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Makes the request multipart: pictures in this part, and `body` as its text parts. */
  pictures?: { part: string; max: number };
  /** A JSON schema, or `file` for bytes. */
  response: z.ZodType | 'file';
}

const done = z.object({ ok: z.literal(true) });

/** The whole API. The server's routes, the app's calls and the OpenAPI document all read it. */
export const ENDPOINTS = {
  health: {
    method: 'get',
    path: '/health',
    summary: 'Tell whether the server and its model are up',
    access: 'anyone',
    response: healthSchema,
  },
  login: {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'anyone',
    body: accounts.loginSchema,
    response: accounts.signedInSchema,
  },
  previewInvitation: {
    method: 'post',
    path: '/auth/invitations/preview',
    summary: 'Read an invitation or reset code without using it',
    access: 'anyone',
    body: accounts.previewInvitationSchema,
    response: accounts.invitationPreviewSchema,
  },
  acceptInvitation: {
    method: 'post',
    path: '/auth/invitations/accept',
    summary: 'Use an invitation or reset code, and sign in',
    access: 'anyone',
    body: accounts.acceptInvitationSchema,
    response: accounts.signedInSchema,
  },
  logout: {
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    access: 'member',
    response: done,
  },
  changePassword: {
    method: 'post',
    path: '/auth/password',
    summary: 'Change the password and end the other sessions',
    access: 'member',
    body: accounts.changePasswordSchema,
    response: done,
  },
  me: {
    method: 'get',
    path: '/me',
    summary: 'Read the signed-in user',
    access: 'member',
    response: accounts.userSchema,
  },
  updateMe: {
    method: 'patch',
    path: '/me',
    summary: 'Change the name, language, currency or unit',
    access: 'member',
    body: accounts.updateMeSchema,
    response: accounts.userSchema,
  },
  team: {
    method: 'get',
    path: '/members',
    summary: 'List members and open invitations',
    access: 'admin',
    response: accounts.teamSchema,
  },
  changeRole: {
    method: 'patch',
    path: '/members/{id}',
    summary: "Change a member's role",
    access: 'admin',
    body: accounts.changeRoleSchema,
    response: accounts.memberSchema,
  },
  removeMember: {
    method: 'delete',
    path: '/members/{id}',
    summary: 'Remove a member and end their sessions',
    access: 'admin',
    response: done,
  },
  resetPassword: {
    method: 'post',
    path: '/members/{id}/password-reset',
    summary: 'Issue a password reset code',
    access: 'admin',
    response: accounts.issuedCodeSchema,
  },
  invite: {
    method: 'post',
    path: '/invitations',
    summary: 'Issue an invitation code',
    access: 'admin',
    body: accounts.inviteSchema,
    response: accounts.issuedCodeSchema,
  },
  revokeInvitation: {
    method: 'delete',
    path: '/invitations/{id}',
    summary: 'Revoke an invitation',
    access: 'admin',
    response: done,
  },
  sync: {
    method: 'post',
    path: '/sync',
    summary: 'Send changes and receive the records after a cursor',
    access: 'member',
    body: sync.syncRequestSchema,
    response: sync.syncResponseSchema,
  },
  renumber: {
    method: 'post',
    path: '/inventories/{id}/renumber',
    summary: "Close the gaps in an inventory's lot numbers",
    access: 'member',
    body: sync.renumberRequestSchema,
    response: sync.renumberedSchema,
  },
  uploadPhoto: {
    method: 'post',
    path: '/photos/{id}',
    summary: 'Store a photo',
    access: 'member',
    pictures: { part: 'photo', max: 1 },
    response: sync.storedPhotoSchema,
  },
  downloadPhoto: {
    method: 'get',
    path: '/photos/{id}',
    summary: 'Read a photo as a JPEG',
    access: 'member',
    query: sync.photoQuerySchema,
    response: 'file',
  },
  draft: {
    method: 'post',
    path: '/lots/{id}/draft',
    summary: 'Draft a title, description and category from photos, cover first',
    access: 'member',
    pictures: { part: 'photos', max: 4 },
    body: draftFormSchema,
    response: draftSchema,
  },
  startExport: {
    method: 'post',
    path: '/exports',
    summary: 'Start an export',
    access: 'member',
    body: exportRequestSchema,
    response: exportJobSchema,
  },
  exportJob: {
    method: 'get',
    path: '/exports/{id}',
    summary: "Read an export's state",
    access: 'member',
    response: exportJobSchema,
  },
  exportFile: {
    method: 'get',
    path: '/exports/{id}/file',
    summary: 'Download a finished export',
    access: 'member',
    response: 'file',
  },
} as const satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof ENDPOINTS;
