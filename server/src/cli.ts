import { Command } from 'commander';
import { bankCommands } from './bank/commands';
import { videoCommands } from './video/commands';

const program = new Command('driving-theory-quiz');
bankCommands(program);
videoCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
