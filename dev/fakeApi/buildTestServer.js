import { createRecordingMailer } from './createRecordingMailer.js';
import { buildServer } from '../../server/buildServer.js';
import { createFakeClock } from '../fakes/createFakeClock.js';

/** Builds the real server with a recording mailer and a fake clock. overrides go to buildServer. */
export async function buildTestServer(repositories, overrides) {
  const options = {
    repositories,
    mailer: createRecordingMailer(),
    clock: createFakeClock(),
    logger: { level: 'silent' },
    trustProxy: false,
    rateLimitPerMinute: 100_000,
    ...overrides,
  };
  const server = await buildServer(options);
  return { server, repositories, mailer: options.mailer, clock: options.clock };
}
