import { runInThisContext } from 'node:vm';

/** Makes timeZone the local time zone of the enclosing describe block or file. */
export function setUpTimeZone(timeZone) {
  // Date follows TZ in the real process.env, of which Jest gives a test only a copy.
  const environment = runInThisContext('process.env');
  const originalTimeZone = environment.TZ;

  beforeAll(() => {
    environment.TZ = timeZone;
  });

  afterAll(() => {
    environment.TZ = originalTimeZone;
  });
}
