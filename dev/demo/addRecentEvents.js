import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { COACH_EMAIL } from './demoMembers.js';
import { createRepositories } from '../../server/database/createRepositories.js';
import { createSession } from '../../server/features/sessions/sessionService.js';
import { buildTestServer } from '../fakeApi/buildTestServer.js';
import { createApiCaller } from '../testing/createApiCaller.js';
import { uploadLabFile } from '../testing/labs.js';

const LAB_REPORT_PATH = path.join(import.meta.dirname, 'sampleLabReport.pdf');

/** Adds unread messages, a tick, an alert and a lab report through the real routes, in transaction. */
export async function addRecentEvents(transaction, now) {
  const repositories = createRepositories({
    ...transaction,
    runInTransaction: (callback) => callback(transaction),
  });
  const { server } = await buildTestServer(repositories, { clock: { now: () => now } });

  async function sendRequestAs(email, sendRequest) {
    const account = await repositories.account.findAccountByEmail(email);
    const token = await createSession(repositories, account, now);
    const { status, body } = await sendRequest(createApiCaller(server, token));
    if (status >= 300) {
      throw new Error(`A demo request for ${email} returned status ${status}: ${body.message}`);
    }
  }

  const member = await repositories.account.findAccountByEmail('member@example.com');
  await sendRequestAs(COACH_EMAIL, (api) =>
    api.post(`/messages?memberId=${member.id}`, {
      body: 'A whole year, Maya, and your latest results show it. What would you like to work on next?',
    }),
  );
  await sendRequestAs(member.email, async (api) => {
    const { nextTask } = (await api.get('/home')).body;
    return api.put(`/enrolments/${nextTask.enrolmentId}/tasks/${nextTask.id}`);
  });
  await sendRequestAs('unread@example.com', (api) =>
    api.post('/messages', {
      body: 'My knee aches after longer walks. Would swimming count instead?',
    }),
  );
  await sendRequestAs('alert@example.com', (api) =>
    api.post('/biometrics', {
      readings: [
        { type: 'systolic', value: 186 },
        { type: 'diastolic', value: 112 },
      ],
    }),
  );
  const content = await readFile(LAB_REPORT_PATH);
  await sendRequestAs('lab@example.com', (api) =>
    uploadLabFile(api, { content, partName: 'Blood test results.pdf' }),
  );
  await server.close();
}
