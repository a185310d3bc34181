import { Command } from 'commander';
import { OperatorError } from '../../base/operator-error';
import { open, quit } from './desktop/desktop-commands';
import { backup, printStartPage, resetPassword, restore } from './operator-commands';
import { preview } from './preview';
import { serve } from './serve';

const program = new Command('guestlist').description('Guest lists, WhatsApp RSVP and door check-in');

program
  .command('serve')
  .description('start the server, the web manager and the door app')
  .option('--lan', 'listen on the local network, and print its address with a QR code')
  .option('--keep-awake', 'keep this computer from sleeping while a door is working')
  .action(serve);

program
  .command('open')
  .description('start the server in the background, unless it is running, and open the browser on it')
  .option('--reset-password', "open a page that sets the administrator's password")
  .action(open);

program.command('quit').description('stop the server that is running on this data folder').action(quit);

program
  .command('start-page')
  .description("print the link that creates the administrator or, once there is one, the manager's address")
  .action(printStartPage);

program
  .command('backup')
  .description('save everything to one file, whether or not the server is running')
  .argument('[file]', 'where to save it (default: a dated name in this folder)')
  .action(backup);

program
  .command('restore')
  .description('replace everything with a backup; stop the server first')
  .argument('<file>', 'a file made by backup')
  .action(restore);

program
  .command('preview')
  .description('print, as JSON, how a guest list would be read; nothing is stored')
  .argument('<file>', 'an .xlsx, .xls, .ods, .csv or .txt file')
  .option('--country <code>', 'the country of phones that have no country code', 'BR')
  .action(preview);

program
  .command('reset-password')
  .description('print a one-time link that sets a new password')
  .argument('<login>', "the account's login")
  .action(resetPassword);

program.addHelpText(
  'after',
  '\nSettings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL and more.',
);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
