import { Command } from 'commander';
import dotenv from 'dotenv';
import { VERSION } from '../config/version';
import { addAccountCommands } from './accounts.command';
import { addBackupCommands } from './backup.command';
import { addDraftCommand } from './draft.command';
import { plainly } from './faults';
import { addPrivacyCommands } from './privacy.command';
import { addServeCommands } from './serve.command';

dotenv.config({ quiet: true });

const program = new Command('art-inventory')
  .description('Run and look after an Art Inventory server.')
  .version(VERSION)
  .showHelpAfterError('Add --help for the usage.')
  .addHelpText(
    'after',
    '\nSettings are read from the environment, or from a .env file in the current folder.\n' +
      'The usual ones are DATA_DIR (./data), PORT (3000), DATABASE_URL and MODEL_DIR.',
  );
addServeCommands(program);
addAccountCommands(program);
addBackupCommands(program);
addPrivacyCommands(program);
addDraftCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(plainly(error));
  process.exit(1);
}
