import { migrateDatabase } from '../database/migrateDatabase.js';
import { runCommand } from '../runCommand.js';
import { readRequiredSetting } from '../settings.js';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(readRequiredSetting(process.env, 'DATABASE_URL'));
  console.log(`Migrations applied: ${migrationNames.join(', ') || 'none pending'}`);
});
