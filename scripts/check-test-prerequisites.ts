import { assertDatabaseServer } from '@centrespot/server/test/database';
import { findChromium } from './chromium';

async function checkPrerequisites(): Promise<void> {
  for (const runCheck of [assertDatabaseServer, findChromium]) {
    try {
      await runCheck();
    } catch (error) {
      console.error((error as Error).message);
      process.exitCode = 1;
    }
  }
}

void checkPrerequisites();
