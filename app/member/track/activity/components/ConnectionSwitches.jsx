import RowGroup from '../../../../../src/components/RowGroup';
import SwitchRow from '../../../../../src/components/SwitchRow';
import { useServices } from '../../../../../src/context/ServicesContext';
import { useIsOnline } from '../../../../../src/hooks/useDeviceState';

/** A switch shows as on while its permission request is pending. Switching off works offline too. */
export default function ConnectionSwitches({ connection, pendingOperation }) {
  const { healthSource, healthSync } = useServices();
  const isOnline = useIsOnline();
  const { isEnabled, includesBiometrics } = connection;
  const isPending = pendingOperation !== null;

  return (
    <RowGroup>
      <SwitchRow
        icon="heart"
        tone="danger"
        title={healthSource.displayName}
        subtitle="Steps and exercise minutes"
        isOn={isEnabled || pendingOperation === 'connectSource'}
        isDisabled={!isEnabled && (isPending || !isOnline)}
        onChange={(isOn) => (isOn ? healthSync.connectSource() : healthSync.disconnectSource())}
      />
      {isEnabled && (
        <SwitchRow
          icon="pulse"
          title="Import readings"
          subtitle="Weight, blood pressure, glucose and resting heart rate"
          isOn={includesBiometrics || pendingOperation === 'enableBiometrics'}
          isDisabled={isPending || (!includesBiometrics && !isOnline)}
          onChange={(isOn) =>
            isOn ? healthSync.enableBiometrics() : healthSync.disableBiometrics()
          }
        />
      )}
    </RowGroup>
  );
}
