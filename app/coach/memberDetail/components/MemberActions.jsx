import { useNavigation } from '@react-navigation/native';

import Button from '../../../../src/components/Button';
import Columns from '../../../../src/components/Columns';
import { useIsOnline } from '../../../../src/hooks/useDeviceState';
import { useHasLargeText } from '../../../../src/hooks/useHasLargeText';

export default function MemberActions({ segment }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const recommendButton = (
    <Button
      label="Recommend"
      variant="secondary"
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('RecommendationForm')}
    />
  );
  const messageButton = (
    <Button label="Message" icon="chatbubble" onPress={() => navigation.navigate('MemberThread')} />
  );

  // Enlarged text stacks the buttons, and two of them would leave the segment almost no room.
  if (hasLargeText) {
    return segment === 'plan' ? recommendButton : messageButton;
  }
  return (
    <Columns>
      {recommendButton}
      {messageButton}
    </Columns>
  );
}
