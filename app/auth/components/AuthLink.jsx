import { StyleSheet } from 'react-native';

import Text from '../../../src/components/Text';
import Touchable from '../../../src/components/Touchable';
import { RADIUS } from '../../../src/constants/layout';

/** A question and the action that answers it, as one control. */
export default function AuthLink({ question, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <Text tone="secondaryText" isCentered>
        {question}{' '}
        <Text tone="primary" isBold>
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', borderRadius: RADIUS.button },
});
