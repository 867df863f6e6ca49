import { buildServer } from './buildServer.js';
import { createDatabase } from './database/createDatabase.js';
import { createRepositories } from './database/createRepositories.js';
import { createSmtpMailer } from './mail/createSmtpMailer.js';

/** Builds the server on PostgreSQL, SMTP and the system clock. Closing it closes the pool. */
export async function buildProductionServer(settings) {
  const database = createDatabase(settings.databaseUrl, { poolSize: settings.databasePoolSize });
  const server = await buildServer({
    repositories: createRepositories(database),
    mailer: createSmtpMailer(settings),
    clock: { now: () => new Date() },
    logger: { level: settings.logLevel },
    trustProxy: settings.trustProxy,
    rateLimitPerMinute: settings.rateLimitPerMinute,
  });
  server.addHook('onClose', () => database.close());
  return server;
}
