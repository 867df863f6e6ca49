import { useController } from 'react-hook-form';

import { CHECK_IN_QUESTIONS } from '../../../../../domain/checkIns';
import Field from '../../../../../src/components/form/Field';
import SegmentedControl from '../../../../../src/components/SegmentedControl';
import { useServices } from '../../../../../src/context/ServicesContext';

function QuestionField({ control, question }) {
  const { haptics } = useServices();
  const { field, fieldState } = useController({
    control,
    name: question.id,
    rules: { required: 'Choose one of these' },
  });

  function selectAnswer(answer) {
    haptics.playSelection();
    field.onChange(answer);
  }

  return (
    <Field label={question.text} errorMessage={fieldState.error?.message}>
      <SegmentedControl
        label={question.text}
        options={question.options}
        value={field.value}
        onChange={selectAnswer}
      />
    </Field>
  );
}

export default function CheckInFields({ control }) {
  return CHECK_IN_QUESTIONS.map((question) => (
    <QuestionField key={question.id} control={control} question={question} />
  ));
}
