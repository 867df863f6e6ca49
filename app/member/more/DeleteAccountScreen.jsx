import InfoCard from '../../../src/components/InfoCard';
import ListRow from '../../../src/components/ListRow';
import RowGroup from '../../../src/components/RowGroup';
import Screen from '../../../src/components/Screen';
import SubmitButton from '../../../src/components/SubmitButton';
import { useServices } from '../../../src/context/ServicesContext';
import { useApiMutation } from '../../../src/hooks/useApiMutation';
import { useFeedback } from '../../../src/hooks/useFeedback';

const CONSEQUENCES = [
  'Your profile, scores, readings, meals, activity, lab reports, programmes and messages are all removed for good. Your coach can no longer see them.',
  'Your activation code cannot be used again. To come back, you will need a new one.',
];

export default function DeleteAccountScreen({ navigation }) {
  const { api, session } = useServices();
  const { confirmAction } = useFeedback();

  async function deleteAccount() {
    await api.account.deleteAccount();
    await session.endSession();
  }

  const deletion = useApiMutation(deleteAccount, {
    hasInlineError: true,
    successMessage: 'Your account has been deleted',
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.mutate();
    }
  }

  return (
    <Screen
      title="Delete account"
      footer={
        <SubmitButton
          mutation={deletion}
          label="Delete my account"
          variant="danger"
          onPress={confirmDeletion}
        />
      }
    >
      <InfoCard icon="trash" tone="danger" title="What happens" paragraphs={CONSEQUENCES} />
      <RowGroup>
        <ListRow
          icon="download"
          title="Export my data first"
          subtitle="Keep a copy for yourself"
          onPress={() => navigation.navigate('DataExport')}
        />
      </RowGroup>
    </Screen>
  );
}
