import { StyleSheet, View } from 'react-native';

import Badge from '../../../../../src/components/Badge';
import Button from '../../../../../src/components/Button';
import Card from '../../../../../src/components/Card';
import Text from '../../../../../src/components/Text';
import { SPACE } from '../../../../../src/constants/layout';
import { useServices } from '../../../../../src/context/ServicesContext';
import { useAnnouncement } from '../../../../../src/hooks/useAnnouncement';
import { describeSyncProblem } from '../syncProblems';

export default function SyncProblemCard({ problemCode }) {
  const { healthSource } = useServices();
  const {
    title,
    message,
    steps = [],
    actionLabel,
  } = describeSyncProblem(problemCode, healthSource);
  useAnnouncement(`${title}. ${message}`);

  return (
    <Card>
      <Text variant="subheading" tone="warning" role="heading">
        {title}
      </Text>
      <Text variant="secondary">{message}</Text>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <Badge tone="warning" label={index + 1} />
          <Text>{step}</Text>
        </View>
      ))}
      {actionLabel && (
        <Button label={actionLabel} icon="open-outline" onPress={healthSource.openSettings} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
});
