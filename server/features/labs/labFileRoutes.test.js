import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';

import {
  addLabResult,
  buildPdf,
  listLabResults,
  uploadLabFile,
} from '../../../dev/testing/labs.js';
import { API_BACKENDS, setUpTestApi } from '../../../dev/testing/setUpTestApi.js';

const PNG_HEADER = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const MULTIPART_HEADERS = { 'content-type': 'multipart/form-data; boundary=boundary' };
const UNTERMINATED_BODY =
  '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7';
const TEXT_FIELD_BODY =
  '--boundary\r\nContent-Disposition: form-data; name="file"\r\n\r\n%PDF-1.7\r\n--boundary--';

describe.each(API_BACKENDS)('lab files on %s', (backend) => {
  const api = setUpTestApi(backend);
  let member;

  beforeEach(async () => {
    member = await api.createMember();
  });

  test('an upload returns a result that awaits review', async () => {
    const response = await uploadLabFile(member, { takenAt: '2026-12-01' });

    expect(response.body).toMatchObject({
      status: 'uploaded',
      takenAt: '2026-12-01',
      fileName: 'report.pdf',
      byteCount: 1024,
      value: null,
    });
  });

  test('a file of exactly 10,485,760 bytes comes back byte for byte', async () => {
    const content = buildPdf(10_485_760);
    const { id } = (await uploadLabFile(member, { content })).body;

    const response = await member.get(`/labs/${id}/file`);

    expect(response.body.equals(content)).toBe(true);
  });

  test.each([10_485_761, 12_582_912])('a file of %i bytes gets 413', async (byteCount) => {
    const response = await uploadLabFile(member, { content: buildPdf(byteCount) });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
    expect(await listLabResults(member)).toEqual([]);
  });

  test.each([
    ['a PNG renamed .pdf', PNG_HEADER],
    ['an empty file', Buffer.alloc(0)],
    ['HTML that mentions the PDF header', Buffer.from('<p>%PDF-1.7</p>')],
  ])('%s gets 415', async (description, content) => {
    expect((await uploadLabFile(member, { content })).status).toBe(415);
  });

  test('accepts a byte order mark and a blank line before the header', async () => {
    const content = Buffer.from('\uFEFF\r\n%PDF-1.4');

    expect((await uploadLabFile(member, { content })).status).toBe(200);
  });

  test('a JSON body gets 415', async () => {
    expect((await member.post('/labs/upload', { file: '%PDF-1.7' })).status).toBe(415);
  });

  test('another route refuses a multipart body', async () => {
    const response = await member.post('/labs', TEXT_FIELD_BODY, { headers: MULTIPART_HEADERS });

    expect(response.status).toBe(415);
  });

  test.each([
    ['no closing boundary', UNTERMINATED_BODY, MULTIPART_HEADERS],
    ['text in place of the file', TEXT_FIELD_BODY, MULTIPART_HEADERS],
    ['no declared boundary', TEXT_FIELD_BODY, { 'content-type': 'multipart/form-data' }],
  ])('a body with %s gets 400', async (description, body, headers) => {
    expect((await member.post('/labs/upload', body, { headers })).status).toBe(400);
  });

  test.each([{ id: '7' }, { takenAt: '2027-01-09' }, { takenAt: 'today' }, { status: 'reviewed' }])(
    'field %j gets 400',
    async (fields) => {
      expect((await uploadLabFile(member, fields)).status).toBe(400);
    },
  );

  test("resending an upload's id stores one result and one file", async () => {
    const { id } = (await uploadLabFile(member)).body;

    await uploadLabFile(member, { id, content: buildPdf(2000) });

    expect(await listLabResults(member)).toMatchObject([{ id }]);
    expect(await api.repositories.labs.sumFileBytes(member.id)).toBe(2000);
  });

  test('an upload cannot replace a typed result', async () => {
    const { id } = await addLabResult(member, 'HbA1c', 6.1, '%');

    expect((await uploadLabFile(member, { id })).status).toBe(400);
  });

  test('a typed result cannot replace an upload', async () => {
    const { id } = (await uploadLabFile(member)).body;

    expect((await member.post('/labs', { id, test: 'ALT', value: 30 })).status).toBe(400);
  });

  test('backdating a report keeps its file and status', async () => {
    const report = (await uploadLabFile(member)).body;

    const response = await member.patch(`/labs/${report.id}`, { takenAt: '2026-12-01' });

    expect(response.body).toEqual({ ...report, takenAt: '2026-12-01' });
  });

  test('deleting a report deletes its file', async () => {
    const { id } = (await uploadLabFile(member)).body;

    await member.delete(`/labs/${id}`);

    expect(await api.repositories.labs.sumFileBytes(member.id)).toBe(0);
  });

  test.each([
    ["Zoë's (1).PDF", 'Zo%C3%AB%27s%20%281%29.pdf'],
    ['a"\r\nX-Header: 1;.html', 'a___X-Header_%201%3B.html.pdf'],
    ['../../report.pdf', '_.._report.pdf'],
    ['.pdf', 'Lab%20report.pdf'],
  ])('file name %j stays text in Content-Disposition', async (fileName, expectedName) => {
    const { id } = (await uploadLabFile(member, { fileName })).body;

    const { headers } = await member.get(`/labs/${id}/file`);

    expect(headers['content-disposition']).toBe(`attachment; filename*=UTF-8''${expectedName}`);
  });

  test("another member's file gets 404", async () => {
    const { id } = (await uploadLabFile(await api.createMember())).body;

    expect((await member.get(`/labs/${id}/file`)).status).toBe(404);
  });

  test('the file of a typed result gets 404', async () => {
    const { id } = await addLabResult(member, 'ALT', 30, 'U/L');

    expect((await member.get(`/labs/${id}/file`)).status).toBe(404);
  });
});

describe('lab file races and constraints on PostgreSQL', () => {
  const api = setUpTestApi();
  let member;
  let serverUrl;

  beforeAll(async () => {
    serverUrl = await api.server.listen({ host: '127.0.0.1', port: 0 });
  });

  beforeEach(async () => {
    member = await api.createMember();
  });

  /** Closes the socket once the server has started to read the file. */
  async function interruptUpload() {
    const clientRequest = createHttpRequest(`${serverUrl}/labs/upload`, {
      method: 'POST',
      headers: { ...MULTIPART_HEADERS, authorization: `Bearer ${member.token}` },
    });
    clientRequest.write(UNTERMINATED_BODY);
    const [serverRequest, serverResponse] = await once(api.server.server, 'request');
    await once(serverRequest, 'resume');
    clientRequest.destroy();
    await Promise.all([once(clientRequest, 'error'), once(serverResponse, 'close')]);
  }

  test('an interrupted upload leaves nothing behind', async () => {
    await interruptUpload();

    expect(await listLabResults(member)).toEqual([]);
    expect(await api.repositories.labs.sumFileBytes(member.id)).toBe(0);
  });

  test('interrupted uploads release their slots', async () => {
    await interruptUpload();
    await interruptUpload();

    expect((await uploadLabFile(member)).status).toBe(200);
  });

  test("simultaneous uploads stop at the member's total of 100 MB", async () => {
    const content = buildPdf(10_485_760);
    // Capacity for an odd number of files makes the last two concurrent uploads race.
    await uploadLabFile(member, { content });

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => uploadLabFile(member, { content })),
    );

    expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
      { status: 413, body: { code: 'lab_storage_full' } },
    ]);
    expect(await api.repositories.labs.sumFileBytes(member.id)).toBe(104_857_600);
  });

  test("deleting a member's row deletes their files", async () => {
    await uploadLabFile(member);
    await addLabResult(member, 'HbA1c', 6.1, '%');

    await api.database.queryRows('DELETE FROM members WHERE id = $1', [member.id]);

    expect(await api.repositories.labs.sumFileBytes(member.id)).toBe(0);
  });
});
