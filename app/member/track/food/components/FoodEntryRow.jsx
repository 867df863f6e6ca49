import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import KcalRow from './KcalRow';
import { MEAL_LABELS } from '../../../../../domain/food';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { formatTime } from '../../../../../src/utils/dateFormat';
import { formatServings } from '../foodFormat';

function FoodEntryRow({ entry }) {
  const navigation = useNavigation();
  const { isOwner } = useViewedMember();

  return (
    <KcalRow
      title={entry.dishName}
      subtitle={`${MEAL_LABELS[entry.meal]}, ${formatTime(entry.loggedAt)} · ${formatServings(entry.servings)}`}
      kcal={entry.kcal}
      onPress={isOwner ? () => navigation.navigate('PortionTool', { entry }) : undefined}
    />
  );
}

export default memo(FoodEntryRow);
