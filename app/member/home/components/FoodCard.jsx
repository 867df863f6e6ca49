import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import DailyTotalCard from './DailyTotalCard';
import { getDefaultMeal } from '../../../../domain/food';
import Icon from '../../../../src/components/Icon';
import Text from '../../../../src/components/Text';
import Touchable from '../../../../src/components/Touchable';
import { RADIUS, SPACE } from '../../../../src/constants/layout';
import { useServices } from '../../../../src/context/ServicesContext';
import { useIsOnline } from '../../../../src/hooks/useDeviceState';
import { openTab } from '../../openTab';

export default function FoodCard({ home }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const isOnline = useIsOnline();

  return (
    <DailyTotalCard
      icon="nutrition"
      tone="success"
      title="Food"
      value={home.kcalToday}
      unit="kcal today"
      onPress={() => openTab(navigation, 'Track', { segment: 'food' })}
    >
      <Touchable
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('FoodLog')}
        style={[styles.link, !isOnline && styles.disabled]}
      >
        <Icon name="add-circle" tone="primaryText" />
        <Text variant="secondary" tone="primary" isBold>
          Log {getDefaultMeal(clock.now().getHours())}
        </Text>
      </Touchable>
    </DailyTotalCard>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    // "Log breakfast" needs the card's padding to fit one line at a screen width of 320 points.
    marginRight: -SPACE.md,
    borderRadius: RADIUS.small,
  },
  disabled: { opacity: 0.45 },
});
