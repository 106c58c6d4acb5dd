// Runs before the tests, so that a missing database gives one message instead of a failure per test.
import { createScratchDatabase } from './scratchDatabase';

createScratchDatabase()
  .then(database => database.drop())
  .catch(error => {
    console.error(error.message);
    process.exitCode = 1;
  });
