import {
  runWithWritesBlocked,
  waitForBlockedConnections,
} from '../../dev/testing/databaseTables.js';
import { uploadLabFile } from '../../dev/testing/labs.js';
import { openRawConnection } from '../../dev/testing/openRawConnection.js';
import { setUpDeployment } from '../../dev/testing/setUpDeployment.js';
import { createWrites, listStoredReadingCounts, sendWrites } from '../../dev/testing/writeLoad.js';

const deployment = setUpDeployment();

describe('SIGKILL halfway through 1,000 writes', () => {
  let results;

  beforeAll(async () => {
    const api = await deployment.startInstance();
    results = await sendWrites(api, await createWrites(api, 1000), (finishedCount) => {
      if (finishedCount === 500) {
        api.server.stop('SIGKILL');
      }
    });
  });

  test('loses no acknowledged write', async () => {
    const acknowledgedWrites = results.filter(({ status }) => status === 200);

    expect(await listStoredReadingCounts(deployment.database, acknowledgedWrites)).toEqual([2]);
  });

  test('stores no partial write', async () => {
    expect(await listStoredReadingCounts(deployment.database, results)).not.toContain(1);
  });

  test('stores each write once when the unacknowledged ones are sent again', async () => {
    const unacknowledgedWrites = results.filter(({ status }) => status !== 200);

    await sendWrites(await deployment.startInstance(), unacknowledgedWrites);

    const row = await deployment.database.queryRow('SELECT count(*) FROM biometrics');
    expect(row.count).toBe(2000);
  });
});

describe('SIGKILL during an upload', () => {
  let api;
  let member;

  beforeEach(async () => {
    api = await deployment.startInstance();
    member = await api.createMember();
  });

  function countLabRows() {
    return api.database.queryRow(
      `SELECT (SELECT count(*) FROM lab_files WHERE member_id = $1) AS "fileCount",
         (SELECT count(*) FROM lab_results WHERE member_id = $1) AS "resultCount"`,
      [member.id],
    );
  }

  test('keeps an acknowledged file and nothing of a half-sent one', async () => {
    const connection = await openRawConnection(api.server);
    const requestLines = [
      'POST /labs/upload HTTP/1.1',
      'Host: localhost',
      `Authorization: Bearer ${member.token}`,
      'Content-Type: multipart/form-data; boundary=boundary',
      'Content-Length: 1000000',
      '',
      '--boundary',
      'Content-Disposition: form-data; name="file"; filename="report.pdf"',
      '',
      '%PDF-1.7',
    ];
    connection.sendText(requestLines.join('\r\n'));
    await uploadLabFile(member);

    await api.server.stop('SIGKILL');

    expect(await countLabRows()).toEqual({ fileCount: 1, resultCount: 1 });
  });

  test('keeps no file whose result was not yet stored', async () => {
    await runWithWritesBlocked(api.database, 'lab_results', async () => {
      const failedUpload = expect(uploadLabFile(member)).rejects.toThrow('fetch failed');
      await waitForBlockedConnections(api.database);
      await api.server.stop('SIGKILL');
      await failedUpload;
    });

    // The second lock waits for the killed server's transaction to end.
    const counts = await runWithWritesBlocked(api.database, 'lab_files', countLabRows);
    expect(counts).toEqual({ fileCount: 0, resultCount: 0 });
  });
});
