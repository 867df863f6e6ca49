import { createAccountFactory } from './createAccountFactory.js';
import { createTestDatabase } from './createTestDatabase.js';
import { startServerProcess } from './startServerProcess.js';
import { createDatabase } from '../../server/database/createDatabase.js';
import { createRepositories } from '../../server/database/createRepositories.js';
import { startSmtpReceiver } from '../server/startSmtpReceiver.js';

/**
 * Gives the enclosing file one database and one SMTP receiver. startInstance(environment) starts a
 * server process on both, and resolves to an object like setUpTestApi's, on the system clock.
 */
export function setUpDeployment() {
  const deployment = { startInstance };
  const servers = [];
  const sentMails = [];
  let smtpReceiver;

  async function startInstance(environment) {
    const { database, databaseUrl } = deployment;
    const server = await startServerProcess({
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpReceiver.smtpUrl,
      ...environment,
    });
    servers.push(server);
    const api = {
      server,
      database,
      repositories: createRepositories(database),
      mailer: { sentMails },
      clock: { now: () => new Date() },
    };
    return { ...api, ...createAccountFactory(api) };
  }

  beforeAll(async () => {
    deployment.databaseUrl = await createTestDatabase();
    deployment.database = createDatabase(deployment.databaseUrl, { poolSize: 3 });
    smtpReceiver = await startSmtpReceiver((mail) => sentMails.push(mail));
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await smtpReceiver.close();
    await deployment.database.close();
  });

  return deployment;
}
