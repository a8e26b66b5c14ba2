import { Option, type Command } from 'commander';
import { operate } from '../operator/channel';
import { readEmail } from './accounts.command';
import { settingsOfExistingSite } from './existingSite';
import { newFile } from './paths';
import { withProgress } from './progress';

interface Subject {
  org?: string;
  email?: string;
}

const orgOption = () => new Option('--org <name>', 'a whole organisation, by name or id').conflicts('email');
const emailOption = () => new Option('--email <address>', 'one person').argParser(readEmail);

async function exportData(destination: string, { org, email }: Subject): Promise<void> {
  if (!org && !email) throw new Error('Say whose data, with --org or --email.');
  const settings = settingsOfExistingSite();
  const file = newFile(destination, `${org ? 'organisation' : 'user'}-data.zip`);
  if (org) await withProgress((show) => operate(settings, 'exportOrganisation', { org, file }, show));
  if (email) await operate(settings, 'exportUser', { email, file });
  console.log(file);
}

async function erase({ org, email, deleted, yes }: Subject & { deleted?: string | true; yes?: true }) {
  if (!org && !email && !deleted) throw new Error('Say what to erase, with --org, --email or --deleted.');
  if (!yes) throw new Error('Nothing was erased. An erasure cannot be undone: add --yes to go ahead.');
  const settings = settingsOfExistingSite();
  if (org) {
    await withProgress((show) => operate(settings, 'eraseOrganisation', { org }, show));
    console.log(`Erased ${org}: its members, records, photos and exports.`);
  } else if (email) {
    const { leftWithoutAdmin } = await operate(settings, 'eraseUser', { email });
    console.log(`Erased ${email}. Their lots stay with the organisation.`);
    if (leftWithoutAdmin) console.log('It now has no admin. Name one with `invite --admin`.');
  } else {
    const order = { org: deleted === true ? undefined : deleted };
    console.log(
      `Deleted records erased: ${await withProgress((show) => operate(settings, 'eraseDeleted', order, show))}`,
    );
  }
  console.log('Backups made before now still hold this data.');
}

export function addPrivacyCommands(program: Command): void {
  program
    .command('export-data')
    .description('save all that is kept about a person or an organisation, as JSON and JPEG')
    .argument('[destination]', 'a new .zip file, or a folder in which to make one', '.')
    .addOption(orgOption())
    .addOption(emailOption())
    .action(exportData);
  program
    .command('erase')
    .description('erase a person, an organisation or deleted records, for good')
    .addOption(orgOption())
    .addOption(emailOption())
    .addOption(
      new Option(
        '--deleted [organisation]',
        'deleted records and removed members, without the usual wait',
      ).conflicts(['org', 'email']),
    )
    .option('--yes', 'confirm')
    .action(erase);
}
