import { randomUUID } from 'node:crypto';

import { createApiCaller } from './createApiCaller.js';
import { createSession } from '../../server/features/sessions/sessionService.js';

const COMPLETE_PROFILE = {
  birthDate: '1970-06-15',
  sex: 'male',
  heightCm: 175,
  smoker: false,
  goals: ['nutrition'],
  profileStep: 6,
};

/** Creates signed-in accounts. Each is its Member record, its token and a createApiCaller. */
export function createAccountFactory({ server, repositories, clock }) {
  async function createAccount({
    email = `${randomUUID()}@example.com`,
    role = 'member',
    coachId = null,
    ...profile
  }) {
    const createdAt = clock.now().toISOString();
    const inserted = await repositories.members.insertMember({
      email,
      role,
      coachId,
      activationCodeId: null,
      createdAt,
    });
    const account = await repositories.members.updateProfile(inserted.id, {
      ...inserted,
      ...profile,
    });
    const token = await createSession(repositories, account, clock.now());
    return { ...account, token, ...createApiCaller(server, token) };
  }

  return {
    createMember: (fields) => createAccount({ ...COMPLETE_PROFILE, ...fields }),
    createMemberWithoutProfile: (fields) => createAccount({ ...fields }),
    createCoach: (fields) =>
      createAccount({ role: 'coach', displayName: 'Casey Coach', ...fields }),
    signedOut: createApiCaller(server),
  };
}
