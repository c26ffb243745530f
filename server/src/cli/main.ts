import { Command } from 'commander';
import { ApiError } from '../http/ApiError';
import { exitWithError, OperatorError } from '../OperatorError';
import { registerAccountCommands } from './accountCommands';
import { registerCertificateCommand } from './certificateCommand';
import { registerImportCommands } from './importCommands';

function convertApiError({ body }: ApiError): OperatorError {
  const messages = body.field_errors
    ? Object.values(body.field_errors)
    : [body.message];
  return new OperatorError(messages.join('. '));
}

// A reader such as `head` closes the pipe before a dry run has printed every row.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    exitWithError(error);
  }
});

const program = new Command('npm run cli --').description(
  'Administer a Tabard server. The commands read the same environment variables as the server. A password comes from a hidden prompt, or from standard input when that is piped.',
);
registerAccountCommands(program);
registerImportCommands(program);
registerCertificateCommand(program);

await program
  .parseAsync()
  .catch((error: unknown) =>
    exitWithError(error instanceof ApiError ? convertApiError(error) : error),
  );
