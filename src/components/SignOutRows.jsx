import ListRow from './ListRow';
import RowGroup from './RowGroup';
import { useServices } from '../context/ServicesContext';
import { useApiMutation } from '../hooks/useApiMutation';
import { useIsOnline } from '../hooks/useDeviceState';
import { useFeedback } from '../hooks/useFeedback';

const THIS_DEVICE_DIALOG = {
  title: 'Sign out?',
  message: 'Your data is removed from this phone and stays safe in your account.',
  confirmLabel: 'Yes, sign out',
};

const ALL_DEVICES_DIALOG = {
  title: 'Sign out of all devices?',
  message: 'Every phone, including this one, will need a new e-mail code to sign in.',
  confirmLabel: 'Yes, sign out everywhere',
};

/** A card with both ways to sign out, for a member or a coach. */
export default function SignOutRows() {
  const { api, session } = useServices();
  const { confirmAction } = useFeedback();
  const isOnline = useIsOnline();
  const allDevicesSignOut = useApiMutation(async () => {
    await api.auth.signOutAllDevices();
    await session.endSession();
  });

  async function confirmSignOut(dialog, signOut) {
    if (await confirmAction(dialog)) {
      await signOut();
    }
  }

  return (
    <RowGroup>
      <ListRow
        icon="log-out"
        tone="secondaryText"
        title="Sign out"
        trailing={null}
        onPress={() => confirmSignOut(THIS_DEVICE_DIALOG, session.signOut)}
      />
      <ListRow
        icon="phone-portrait"
        tone="secondaryText"
        title="Sign out of all devices"
        subtitle={isOnline ? 'For a lost or shared phone' : 'Needs an internet connection'}
        trailing={null}
        isDisabled={allDevicesSignOut.isDisabled}
        onPress={() => confirmSignOut(ALL_DEVICES_DIALOG, allDevicesSignOut.mutate)}
      />
    </RowGroup>
  );
}
