import { z } from 'zod';
import { LIMITS } from '../limits';
import { currencySchema, localeSchema, unitSchema } from '../locale';

export const roleSchema = z.enum(['admin', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const nameSchema = z.string().trim().min(1).max(120);
const codeSchema = z.string().min(1).max(200);

/** The issue messages are error codes, so that the app and the server name the same cause. */
export const newPasswordSchema = z
  .string()
  .min(LIMITS.passwordMinLength, 'password_too_short')
  .refine(
    (password) => new TextEncoder().encode(password).length <= LIMITS.passwordMaxBytes,
    'password_too_long',
  );

export const preferencesSchema = z.object({
  locale: localeSchema,
  defaultCurrency: currencySchema,
  defaultUnit: unitSchema,
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  role: roleSchema,
  ...preferencesSchema.shape,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const loginSchema = z.object({
  email: z.string().trim().toLowerCase().max(254),
  password: z.string().max(1000),
});

export const previewInvitationSchema = z.object({ code: codeSchema });

export const invitationPreviewSchema = z.object({
  /** `first_admin` names nobody, so accepting it also takes `email` and `organisation`. */
  purpose: z.enum(['join', 'first_admin', 'reset_password']),
  organisation: z.string().nullable(),
  email: z.string().nullable(),
});
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

export const acceptInvitationSchema = z.object({
  code: codeSchema,
  password: newPasswordSchema,
  email: emailSchema.optional(),
  organisation: nameSchema.optional(),
  locale: localeSchema.optional(),
});

export const updateMeSchema = preferencesSchema.extend({ displayName: nameSchema }).partial();

export const changePasswordSchema = z.object({
  currentPassword: z.string().max(1000),
  password: newPasswordSchema,
});

export const memberSchema = userSchema.pick({ id: true, email: true, displayName: true, role: true });
export type Member = z.infer<typeof memberSchema>;

export const openInvitationSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: roleSchema,
  expiresAt: z.iso.datetime(),
});
export type OpenInvitation = z.infer<typeof openInvitationSchema>;

export const teamSchema = z.object({
  members: z.array(memberSchema),
  invitations: z.array(openInvitationSchema),
});

export const inviteSchema = z.object({ email: emailSchema, role: roleSchema });
export const changeRoleSchema = z.object({ role: roleSchema });

/** The code is shown this once; the server keeps only its hash. */
export const issuedCodeSchema = openInvitationSchema.extend({ code: z.string() });
export type IssuedCode = z.infer<typeof issuedCodeSchema>;

/** The app's route for an invitation. The code rides in the fragment, which no server logs. */
export function invitationLink(origin: string, code: string): string {
  return `${origin}/invitation#code=${code}`;
}
