import Text from '../../../src/components/Text';
import { useAnnouncement } from '../../../src/hooks/useAnnouncement';
import { formatCount } from '../../../src/utils/textFormat';

export default function AnswerCount({ questionnaire }) {
  const { questions, unansweredCount, isLoaded, isSubmitted } = questionnaire;
  const errorMessage =
    isSubmitted && unansweredCount > 0
      ? `${formatCount(unansweredCount, 'question')} left to answer`
      : null;
  useAnnouncement(errorMessage);

  if (!isLoaded) {
    return null;
  }
  return (
    <Text variant="secondary" isCentered isBold tone={errorMessage ? 'danger' : 'secondaryText'}>
      {errorMessage ?? `${questions.length - unansweredCount} of ${questions.length} answered`}
    </Text>
  );
}
