import { useState } from 'react';

import { useServices } from '../../../src/context/ServicesContext';
import { useAccount } from '../../../src/hooks/useAccount';
import { useApiMutation } from '../../../src/hooks/useApiMutation';

/** `settings` is the account with any pending change, so a control moves at once and reverts on failure. */
export function useAccountSettings() {
  const { session } = useServices();
  const account = useAccount();
  const [pendingChanges, setPendingChanges] = useState(null);
  const update = useApiMutation(session.updateProfile);

  async function saveSettings(changes) {
    if (update.isDisabled) {
      return;
    }
    setPendingChanges(changes);
    await update.mutate(changes);
    setPendingChanges(null);
  }

  return {
    settings: { ...account, ...pendingChanges },
    saveSettings,
    isDisabled: update.isDisabled,
  };
}
