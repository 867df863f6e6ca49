import Button from './Button';
import Notice from './Notice';

/** A form's main button, with the error of its mutation, which sets hasInlineError. */
export default function SubmitButton({ mutation, label = 'Save', isDisabled = false, ...props }) {
  return (
    <>
      {mutation.errorMessage && <Notice tone="danger" message={mutation.errorMessage} />}
      <Button
        label={label}
        isLoading={mutation.isPending}
        isDisabled={mutation.isDisabled || isDisabled}
        {...props}
      />
    </>
  );
}
