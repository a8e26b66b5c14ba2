import { emailSchema, invitationLink, nameSchema, type IssuedCode } from '@art-inventory/core';
import { InvalidArgumentError, type Command } from 'commander';
import type { z } from 'zod';
import { readSettings, type Settings } from '../config/env';
import { operate } from '../operator/channel';
import { settingsOfExistingSite } from './existingSite';

const readWith = (schema: z.ZodType<string>, rule: string) => (typed: string) => {
  const { data } = schema.safeParse(typed);
  if (!data) throw new InvalidArgumentError(rule);
  return data;
};
export const readEmail = readWith(emailSchema, 'It is not an e-mail address.');
const readName = readWith(nameSchema, 'A name has 1 to 120 characters.');

/** The code stands alone on the last line, for scripts. */
function printCode(what: string, { email, expiresAt, code }: IssuedCode, { PUBLIC_URL }: Settings): void {
  console.log(`${what} for ${email}, valid until ${expiresAt.slice(0, 16).replace('T', ' ')} UTC`);
  if (PUBLIC_URL) console.log(invitationLink(PUBLIC_URL, code));
  console.log(code);
}

export function addAccountCommands(program: Command): void {
  program
    .command('invite')
    .description('print an invitation code')
    .requiredOption('--org <name>', 'the organisation, created if it is new', readName)
    .requiredOption('--email <address>', 'who is invited', readEmail)
    .option('--admin', 'let them manage members')
    .action(async ({ org, email, admin }: { org: string; email: string; admin?: true }) => {
      const settings = readSettings();
      const role = admin ? 'admin' : 'member';
      printCode(
        'Invitation',
        await operate(settings, 'invite', { organisation: org, email, role }),
        settings,
      );
    });

  program
    .command('reset-password')
    .description('print a code that sets a new password')
    .requiredOption('--email <address>', 'whose password', readEmail)
    .action(async ({ email }: { email: string }) => {
      const settings = settingsOfExistingSite();
      printCode('Password reset', await operate(settings, 'resetPassword', { email }), settings);
    });
}
