import { StyleSheet, View } from 'react-native';

import Text from '../../../src/components/Text';
import { SPACE } from '../../../src/constants/layout';

export default function StepIntroduction({ heading, description }) {
  return (
    <View style={styles.container}>
      <Text variant="heading" role="heading" isCentered>
        {heading}
      </Text>
      <Text tone="secondaryText" isCentered>
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});
