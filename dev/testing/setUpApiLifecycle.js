import { createAccountFactory } from './createAccountFactory.js';
import { INITIAL_INSTANT } from '../fakes/createFakeClock.js';

/**
 * Runs one server for the enclosing describe block or file. Inside a test, the returned object has
 * server, repositories, database, mailer, clock and the functions of createAccountFactory. Tests
 * share the database, so each creates its own accounts; the clock and mailer reset before each.
 */
export function setUpApiLifecycle(createApi) {
  const api = {};

  beforeAll(async () => {
    const createdApi = await createApi();
    await createdApi.server.ready();
    Object.assign(api, createdApi, createAccountFactory(createdApi));
  });

  beforeEach(() => {
    api.clock.setTime(INITIAL_INSTANT);
    api.mailer.sentMails.length = 0;
  });

  afterAll(() => api.close());

  return api;
}
