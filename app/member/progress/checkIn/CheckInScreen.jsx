import CheckInFields from './components/CheckInFields';
import { useCheckInForm } from './useCheckInForm';
import Card from '../../../../src/components/Card';
import DeleteButton from '../../../../src/components/DeleteButton';
import Screen from '../../../../src/components/Screen';
import SubmitButton from '../../../../src/components/SubmitButton';
import Text from '../../../../src/components/Text';
import { useServices } from '../../../../src/context/ServicesContext';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';
import { useDiscardConfirmation } from '../../../../src/hooks/useDiscardConfirmation';
import { formatDay } from '../../../../src/utils/dateFormat';
import { useHomeQuery } from '../../home/useHomeQuery';

/** Route params: `checkIn` to correct it. Without one, the screen edits or creates today's. */
export default function CheckInScreen({ route }) {
  const { api } = useServices();
  const todayDate = useTodayDate();
  const homeQuery = useHomeQuery();
  const storedCheckIn = route.params?.checkIn ?? homeQuery.data?.checkInToday;
  const { control, isDirty, save, submitForm } = useCheckInForm({
    storedCheckIn,
    onSaved: () => closeScreen(),
  });
  const closeScreen = useDiscardConfirmation(isDirty);

  return (
    <Screen
      title="Daily check-in"
      subtitle={formatDay(storedCheckIn?.localDate ?? todayDate, todayDate)}
      headerAction={
        storedCheckIn && (
          <DeleteButton
            recordName="check-in"
            deleteRecord={() => api.checkIns.deleteCheckIn(storedCheckIn.localDate)}
            onDeleted={() => closeScreen()}
          />
        )
      }
      footer={<SubmitButton mutation={save} onPress={submitForm} />}
    >
      <Card>
        <CheckInFields control={control} />
      </Card>
      <Text variant="secondary" isCentered>
        Check-ins help you and your coach spot patterns. They do not change your scores.
      </Text>
    </Screen>
  );
}
