import { createDatabase } from '../database/createDatabase.js';
import { createRepositories } from '../database/createRepositories.js';
import { loadContent } from '../features/loadContent.js';
import { runCommand } from '../runCommand.js';
import { readRequiredSetting } from '../settings.js';

await runCommand(async () => {
  const database = createDatabase(readRequiredSetting(process.env, 'DATABASE_URL'));
  await loadContent(createRepositories(database));
  await database.close();
  console.log('Seed content loaded.');
});
