import { StyleSheet, View } from 'react-native';

import { formatReading } from '../../../../domain/biometrics';
import Badge from '../../../../src/components/Badge';
import Button from '../../../../src/components/Button';
import Card from '../../../../src/components/Card';
import Text from '../../../../src/components/Text';
import { SPACE } from '../../../../src/constants/layout';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';
import { useColors } from '../../../../src/hooks/useColors';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';
import { useFeedback } from '../../../../src/hooks/useFeedback';
import { formatDayAndTime } from '../../../../src/utils/dateFormat';

const TITLES_BY_KIND = {
  high_blood_pressure: 'Blood pressure alert',
  low_glucose: 'Low glucose alert',
  high_glucose: 'High glucose alert',
};

const RESOLVE_DIALOG = {
  title: 'Resolve this alert?',
  message: 'Do this once you have followed it up. Its readings stay in the logs.',
  confirmLabel: 'Yes, resolve',
};

export default function AlertCard({ alert }) {
  const { api } = useServices();
  const { member, memberId } = useViewedMember();
  const { confirmAction } = useFeedback();
  const colors = useColors();
  const todayDate = useTodayDate();
  const resolution = useApiMutation(() => api.alerts.resolveAlert(alert.id, { memberId }), {
    successMessage: 'Alert resolved',
  });

  async function confirmResolution() {
    if (await confirmAction(RESOLVE_DIALOG)) {
      await resolution.mutate();
    }
  }

  return (
    <Card style={{ borderColor: colors.danger }}>
      <Badge tone="danger" icon="alert-circle" label={TITLES_BY_KIND[alert.kind]} />
      {alert.readings.map((reading, index) => (
        <View key={index} style={styles.reading}>
          <Text isBold>{formatReading(reading, member.units)}</Text>
          <Text variant="secondary">{formatDayAndTime(reading.measuredAt, todayDate)}</Text>
        </View>
      ))}
      <Button
        label="Resolve"
        icon="checkmark"
        variant="secondary"
        isLoading={resolution.isPending}
        isDisabled={resolution.isDisabled}
        onPress={confirmResolution}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
