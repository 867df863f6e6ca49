import CheckInFields from './CheckInFields';
import Card from '../../../../../src/components/Card';
import SubmitButton from '../../../../../src/components/SubmitButton';
import Text from '../../../../../src/components/Text';
import { useCheckInForm } from '../useCheckInForm';

/** The whole form in one card, so that today's check-in needs no navigation. */
export default function CheckInCard() {
  const { control, save, submitForm } = useCheckInForm();

  return (
    <Card>
      <Text variant="subheading" role="heading">
        Today’s check-in
      </Text>
      <CheckInFields control={control} />
      <SubmitButton label="Save check-in" mutation={save} onPress={submitForm} />
    </Card>
  );
}
