import { Command } from 'commander';
import dotenv from 'dotenv';
import { describeFault } from '../config/log';
import { addAccountCommands } from './accounts.command';
import { addServeCommands } from './serve.command';

dotenv.config({ quiet: true });

const program = new Command('art-inventory').description('Run and look after an Art Inventory server.');
addServeCommands(program);
addAccountCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFault(error));
  process.exit(1);
}
