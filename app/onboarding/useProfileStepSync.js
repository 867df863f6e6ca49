import { useServices } from '../../src/context/ServicesContext';
import { useApiQuery } from '../../src/hooks/useApiQuery';

/** Updates the stored account when the member has completed further steps on another phone. */
export function useProfileStepSync() {
  const { api, session, sessionStore } = useServices();

  async function syncProfileStep() {
    const profile = await api.profile.getProfile();
    if (profile.profileStep > sessionStore.getState().account.profileStep) {
      await session.setAccount(profile);
    }
    return profile.profileStep;
  }

  useApiQuery(['profileStep'], syncProfileStep, { isTransient: true });
}
