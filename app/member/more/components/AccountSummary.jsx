import { useNavigation } from '@react-navigation/native';

import Avatar from '../../../../src/components/Avatar';
import ListRow from '../../../../src/components/ListRow';
import RowGroup from '../../../../src/components/RowGroup';
import Text from '../../../../src/components/Text';
import { useAccount } from '../../../../src/hooks/useAccount';
import { useHasLargeText } from '../../../../src/hooks/useHasLargeText';
import { openTab } from '../../openTab';

export default function AccountSummary() {
  const navigation = useNavigation();
  const { coachId, coachName, displayName, email } = useAccount();
  const hasLargeText = useHasLargeText();

  return (
    <>
      <RowGroup>
        <ListRow
          leading={!hasLargeText && <Avatar name={displayName} size={60} />}
          title={displayName ?? 'Your profile'}
          onPress={() => navigation.navigate('ProfileEdit')}
        >
          <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
          <Text variant="secondary" tone="primary" isBold>
            Edit profile
          </Text>
        </ListRow>
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="chatbubbles"
          tone="accent"
          title={coachName ?? 'Your coach'}
          subtitle={coachId ? 'Message your coach' : 'Your coach will be assigned soon'}
          onPress={() => openTab(navigation, 'Coach', { segment: 'messages' })}
        />
      </RowGroup>
    </>
  );
}
