import QuestionCard from './QuestionCard';
import QueryContent from '../../../src/components/QueryContent';

export default function QuestionList({ questionnaire }) {
  const { questions, answers, isSubmitted, query, selectAnswer, setQuestionOffset } = questionnaire;

  function renderQuestion(question, index) {
    return (
      <QuestionCard
        key={question.id}
        question={question}
        caption={`Question ${index + 1} of ${questions.length}`}
        value={answers[question.id]}
        hasError={isSubmitted && answers[question.id] === undefined}
        onChange={(value) => selectAnswer(question, value)}
        onLayout={({ nativeEvent }) => setQuestionOffset(question.id, nativeEvent.layout.y)}
      />
    );
  }

  return <QueryContent query={query}>{() => questions.map(renderQuestion)}</QueryContent>;
}
