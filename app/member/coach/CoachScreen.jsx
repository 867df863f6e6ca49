import CoachLayout from './components/CoachLayout';
import MessagesSegment from './messages/MessagesSegment';
import { useMessageDraft } from './messages/useMessageDraft';
import ProgrammesSegment from './programmes/ProgrammesSegment';
import RecommendationsSegment from './recommendations/RecommendationsSegment';

export default function CoachScreen({ route }) {
  const { segment } = route.params;
  // Held here because a segment unmounts when another is chosen.
  const draft = useMessageDraft();

  if (segment === 'recommendations') return <RecommendationsSegment Layout={CoachLayout} />;
  if (segment === 'programmes') return <ProgrammesSegment Layout={CoachLayout} />;
  return <MessagesSegment Layout={CoachLayout} draft={draft} />;
}
