import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../src/components/Button';
import { SPACE } from '../../../../src/constants/layout';
import { useIsOnline } from '../../../../src/hooks/useDeviceState';
import { useHasLargeText } from '../../../../src/hooks/useHasLargeText';

/** Stays one row with enlarged text, because stacked buttons leave the segment too little room. */
export default function MemberActions() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.row}>
      <Button
        label="Recommend"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('RecommendationForm')}
        style={styles.button}
      />
      <Button
        label="Message"
        icon={hasLargeText ? undefined : 'chatbubble'}
        onPress={() => navigation.navigate('MemberThread')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
