import { useNavigation, useRoute } from '@react-navigation/native';

import MemberLayout from './MemberLayout';
import ChipSelect from '../../../../src/components/ChipSelect';
import CheckInHistory from '../../../member/progress/checkIn/CheckInHistory';
import ActivitySegment from '../../../member/track/activity/ActivitySegment';
import BiometricsSegment from '../../../member/track/biometrics/BiometricsSegment';
import FoodSegment from '../../../member/track/food/FoodSegment';

const LOG_OPTIONS = [
  { value: 'biometrics', label: 'Biometrics' },
  { value: 'food', label: 'Food' },
  { value: 'activity', label: 'Activity' },
  { value: 'checkIns', label: 'Check-ins' },
];

function LogsLayout({ query, isScrollable, children }) {
  const navigation = useNavigation();
  const route = useRoute();

  return (
    <MemberLayout
      query={query}
      isScrollable={isScrollable}
      toolbar={
        <ChipSelect
          label="Log"
          options={LOG_OPTIONS}
          value={route.params.log ?? 'biometrics'}
          onChange={(log) => navigation.setParams({ log })}
          isScrollable
        />
      }
    >
      {children}
    </MemberLayout>
  );
}

export default function LogsSegment() {
  const { log } = useRoute().params;

  if (log === 'food') return <FoodSegment Layout={LogsLayout} />;
  if (log === 'activity') return <ActivitySegment Layout={LogsLayout} />;
  if (log === 'checkIns') {
    return (
      <LogsLayout isScrollable>
        <CheckInHistory />
      </LogsLayout>
    );
  }
  return <BiometricsSegment Layout={LogsLayout} />;
}
