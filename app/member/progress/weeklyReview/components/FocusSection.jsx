import { useNavigation } from '@react-navigation/native';

import Button from '../../../../../src/components/Button';
import Section from '../../../../../src/components/Section';
import SummaryCard from '../../../../../src/components/SummaryCard';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { useIsOnline } from '../../../../../src/hooks/useDeviceState';
import { useArticlesQuery } from '../../../learn/useArticlesQuery';
import { openTab } from '../../../openTab';
import { FOCUS_SUGGESTIONS } from '../focusSuggestions';

/** Leads to Learn instead once the administrator has archived articleId. */
function ArticleButton({ label, articleId }) {
  const navigation = useNavigation();
  const isArchived = useArticlesQuery().data?.items.every(({ id }) => id !== articleId);

  if (isArchived) {
    return <Button label="See all articles" onPress={() => openTab(navigation, 'Learn')} />;
  }
  return <Button label={label} onPress={() => navigation.navigate('Article', { articleId })} />;
}

function FocusButton({ focus }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { buttonLabel, articleId, openScreen } = FOCUS_SUGGESTIONS[focus.id];

  if (articleId) {
    return <ArticleButton label={buttonLabel} articleId={articleId} />;
  }
  return (
    <Button
      label={buttonLabel}
      isDisabled={!isOnline}
      onPress={() => openScreen(navigation, focus)}
    />
  );
}

export default function FocusSection({ focus }) {
  const { isOwner } = useViewedMember();
  const { icon, title, message } = FOCUS_SUGGESTIONS[focus.id];

  return (
    <Section title="Suggested focus">
      <SummaryCard icon={icon} title={title} subtitle={message}>
        {isOwner && <FocusButton focus={focus} />}
      </SummaryCard>
    </Section>
  );
}
