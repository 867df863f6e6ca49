import { useNavigation, useRoute } from '@react-navigation/native';

import MemberActions from './MemberActions';
import { getMemberName } from '../../../../domain/profile';
import Screen from '../../../../src/components/Screen';
import SegmentedControl from '../../../../src/components/SegmentedControl';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';
import { summarizeProfile } from '../summarizeProfile';

const SEGMENT_OPTIONS = [
  { value: 'overview', label: 'Overview' },
  { value: 'logs', label: 'Logs' },
  { value: 'labs', label: 'Labs' },
  { value: 'plan', label: 'Plan' },
];

/** Member Detail's frame around a segment. `toolbar` follows the segment control. */
export default function MemberLayout({
  query,
  headerAction,
  toolbar,
  isScrollable = false,
  children,
}) {
  const navigation = useNavigation();
  const selectedSegment = useRoute().params?.segment ?? 'overview';
  const { member } = useViewedMember();
  const todayDate = useTodayDate();

  return (
    <Screen
      title={getMemberName(member)}
      subtitle={summarizeProfile(member, todayDate)}
      headerAction={headerAction}
      query={query}
      isScrollable={isScrollable}
      toolbar={
        <>
          <SegmentedControl
            label="Member section"
            options={SEGMENT_OPTIONS}
            value={selectedSegment}
            onChange={(segment) => navigation.setParams({ segment })}
          />
          {toolbar}
        </>
      }
      footer={<MemberActions />}
    >
      {children}
    </Screen>
  );
}
