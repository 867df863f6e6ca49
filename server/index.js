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
  await server.listen({ host: settings.host, port: settings.port });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close());
  }
});
