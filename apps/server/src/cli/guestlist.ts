import { Command } from 'commander';
import { OperatorError } from '../operator-error';
import { serve } from './serve';

const program = new Command('guestlist').description('Guest lists, WhatsApp RSVP and door check-in');

program
  .command('serve')
  .description('start the server, the web manager and the door app')
  .option('--lan', 'listen on the local network, and print its address with a QR code')
  .action(serve);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
