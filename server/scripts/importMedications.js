import { createDatabase } from '../database/createDatabase.js';
import { createRepositories } from '../database/createRepositories.js';
import { importMedications } from '../features/medications/medicationImport.js';
import { runCommand } from '../runCommand.js';
import { readRequiredSetting } from '../settings.js';

await runCommand(async () => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length !== 1) {
    throw new Error('Usage: npm run medications:import -- <path to RXNCONSO.RRF>');
  }
  const database = createDatabase(readRequiredSetting(process.env, 'DATABASE_URL'));
  const entryCount = await importMedications(createRepositories(database), filePaths[0]);
  await database.close();
  console.log(`Medication names imported: ${entryCount}`);
});
