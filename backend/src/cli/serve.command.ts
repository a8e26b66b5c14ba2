import { invitationLink } from '@art-inventory/core';
import { Option, type Command } from 'commander';
import { openBackend } from '../backend';
import { readSettings } from '../config/env';
import { startServer } from '../server';
import { startWorking } from '../services';
import { startDraftEngine } from '../vision/runtime/draftEngine';

function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= close().then(() => process.exit(0))));
  }
}

async function serve({ phone }: { phone?: true }): Promise<void> {
  const settings = readSettings();
  const server = await startServer(settings, {
    allowPlainHttp: phone,
    draftEngine: startDraftEngine({ log: console.error }),
  });
  closeOnSignal(server.close);
  const address = settings.PUBLIC_URL ?? server.url;
  const code = await server.backend.services.invitations.inviteFirstAdmin();
  console.log(`Art Inventory is running at ${address}`);
  if (code) console.log(`To create the first admin, open ${invitationLink(address, code)}`);
}

async function work(): Promise<void> {
  const settings = readSettings();
  if (!settings.DATABASE_URL) {
    throw new Error('A worker needs DATABASE_URL. With the embedded database, `serve` runs the jobs itself.');
  }
  const backend = await openBackend(settings);
  closeOnSignal(backend.close);
  await startWorking(backend.services);
  console.log('The worker is running.');
}

export function addServeCommands(program: Command): void {
  program
    .command('serve')
    .description('serve the web app and the API')
    .addOption(new Option('--phone', 'allow plain HTTP on the network, for `npm run phone`').hideHelp())
    .action(serve);
  program
    .command('worker')
    .description('run exports and the purge for the servers on DATABASE_URL')
    .action(work);
}
