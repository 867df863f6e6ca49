import SwitchRow from '../../../../src/components/SwitchRow';
import { useAccountSettings } from '../useAccountSettings';

export default function MessageEmailsRow() {
  const { settings, saveSettings, isDisabled } = useAccountSettings();

  return (
    <SwitchRow
      icon="mail"
      tone="accent"
      title="E-mail notices"
      subtitle="When you have a new message"
      isOn={settings.messageEmailsEnabled}
      isDisabled={isDisabled}
      onChange={(messageEmailsEnabled) => saveSettings({ messageEmailsEnabled })}
    />
  );
}
