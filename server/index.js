import { buildProductionServer } from './buildProductionServer.js';
import { runCommand } from './runCommand.js';
import { readSettings } from './settings.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const server = await buildProductionServer(settings);

  // Node would print the error's message and properties, which can hold a member's data.
  process.on('uncaughtException', (error) => {
    server.log.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });
  // Building the index of a full catalogue blocks the process, so it precedes the first request.
  // If the database is unavailable, the server still starts and the first search builds the index.
  await server.loadMedicationIndex().catch((error) => {
    server.log.warn({ err: error }, 'medication index not loaded');
  });
  await server.listen({ host: settings.host, port: settings.port });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close());
  }
});
