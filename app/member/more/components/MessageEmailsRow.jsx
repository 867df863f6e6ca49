import { useState } from 'react';

import SwitchRow from '../../../../src/components/SwitchRow';
import { useServices } from '../../../../src/context/ServicesContext';
import { useAccount } from '../../../../src/hooks/useAccount';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';

export default function MessageEmailsRow() {
  const { session } = useServices();
  const { messageEmailsEnabled } = useAccount();
  const update = useApiMutation(session.updateProfile);
  // A native switch jumps back unless its value changes at once.
  const [pendingValue, setPendingValue] = useState(null);

  async function saveValue(isOn) {
    setPendingValue(isOn);
    await update.mutate({ messageEmailsEnabled: isOn });
    setPendingValue(null);
  }

  return (
    <SwitchRow
      icon="mail"
      tone="accent"
      title="E-mail notices"
      subtitle="When your coach writes"
      isOn={pendingValue ?? messageEmailsEnabled}
      isDisabled={update.isDisabled}
      onChange={saveValue}
    />
  );
}
