import AppearanceSelect from '../../../src/components/AppearanceSelect';
import Avatar from '../../../src/components/Avatar';
import ListRow from '../../../src/components/ListRow';
import RowGroup from '../../../src/components/RowGroup';
import Screen from '../../../src/components/Screen';
import Section from '../../../src/components/Section';
import SignOutRows from '../../../src/components/SignOutRows';
import { useAccount } from '../../../src/hooks/useAccount';
import { useHasLargeText } from '../../../src/hooks/useHasLargeText';

export default function CoachAccountScreen({ navigation }) {
  const { displayName, email } = useAccount();
  const hasLargeText = useHasLargeText();

  return (
    <Screen title="Your account">
      <RowGroup>
        <ListRow
          leading={!hasLargeText && <Avatar name={displayName} size={60} />}
          title={displayName}
          subtitle={email}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="bookmarks"
          tone="accent"
          title="Saved replies"
          subtitle="Messages that you send often"
          onPress={() => navigation.navigate('SavedReplies')}
        />
      </RowGroup>
      <Section title="Appearance">
        <AppearanceSelect />
      </Section>
      <Section title="Account">
        <SignOutRows />
      </Section>
    </Screen>
  );
}
