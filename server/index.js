import { buildProductionServer } from './buildProductionServer.js';
import { runCommand } from './runCommand.js';
import { readSettings } from './settings.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const server = await buildProductionServer(settings);
  await server.listen({ host: settings.host, port: settings.port });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close());
  }
});
