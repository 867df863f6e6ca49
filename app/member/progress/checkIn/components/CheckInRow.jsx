import { useNavigation } from '@react-navigation/native';

import { CHECK_IN_QUESTIONS } from '../../../../../domain/checkIns';
import ListRow from '../../../../../src/components/ListRow';
import Text from '../../../../../src/components/Text';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';

function describeAnswers(checkIn) {
  return CHECK_IN_QUESTIONS.map(({ id, label, options }) => {
    const answer = options.find((option) => option.value === checkIn[id]);
    return `${label}: ${answer.label.toLowerCase()}.`;
  }).join(' ');
}

export default function CheckInRow({ title, checkIn }) {
  const navigation = useNavigation();
  const { isOwner } = useViewedMember();
  const rowProps = { icon: 'sunny', tone: 'accent', title, subtitle: describeAnswers(checkIn) };

  if (!isOwner) {
    return <ListRow {...rowProps} />;
  }
  return (
    <ListRow
      {...rowProps}
      trailing={null}
      detail={
        <Text tone="primary" isBold>
          Edit
        </Text>
      }
      onPress={() => navigation.navigate('CheckIn', { checkIn })}
    />
  );
}
