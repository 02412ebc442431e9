import { Command } from 'commander';
import { codesCommand } from './codes';
import { extractCommand } from './extract';
import { exitWithFailure } from './failure';
import { reportsCommand } from './reports';

const program = new Command('flashcard-quiz').description(
  'Flashcards, quizzes and AI decks that work offline',
);

program
  .command('serve')
  .description('serve the website and the API; settings come from the environment')
  .action(async () => {
    // Loaded here, so that the other commands start quickly.
    const { serve } = await import('./serve');
    await serve();
  });

program.addCommand(extractCommand);
program.addCommand(codesCommand);
program.addCommand(reportsCommand);

program
  .command('new-epoch')
  .description('make every device send all that it holds again, as after a restore')
  .action(async () => {
    const { newEpoch } = await import('./new-epoch');
    await newEpoch();
  });

await program.parseAsync().catch(exitWithFailure);
