import dotenv from 'dotenv';
import { StartupError } from './config.js';

/** Loads `.env` and runs `main`. A `StartupError` ends the process with only its message. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  dotenv.config({ quiet: true });
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
