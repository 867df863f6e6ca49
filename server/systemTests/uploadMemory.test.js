import { countOutcomes } from '../../dev/testing/countOutcomes.js';
import { buildPdf, uploadLabFile } from '../../dev/testing/labs.js';
import { repeatConcurrently } from '../../dev/testing/repeatCalls.js';
import { setUpDeployment } from '../../dev/testing/setUpDeployment.js';

const deployment = setUpDeployment();
const testOnLinux = process.platform === 'linux' ? test : test.skip;

testOnLinux('twenty simultaneous 10 MB uploads keep the server under 300 MiB', async () => {
  const api = await deployment.startInstance();
  const members = await repeatConcurrently(20, api.createMember);
  const content = buildPdf(10_485_760);

  const responses = await Promise.all(members.map((member) => uploadLabFile(member, { content })));

  expect(countOutcomes(responses)).toEqual({ 200: 20 });
  expect(api.server.readPeakRssMib()).toBeLessThan(300);
});
