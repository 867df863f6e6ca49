import { ScrollView, StyleSheet } from 'react-native';

import Button from '../src/components/Button';
import EmptyState from '../src/components/EmptyState';
import { useColors } from '../src/hooks/useColors';

export default function RecoveryScreen({ onRetry }) {
  const backgroundColor = useColors().background;

  return (
    <ScrollView style={{ backgroundColor }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="construct"
        tone="warning"
        title="Something went wrong"
        message="Sorry about that. Everything you saved is safe."
      >
        <Button label="Start again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
