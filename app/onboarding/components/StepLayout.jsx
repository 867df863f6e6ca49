import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PROFILE_STEP_COUNT } from '../../../domain/profile';
import Button from '../../../src/components/Button';
import Notice from '../../../src/components/Notice';
import ProgressBar from '../../../src/components/ProgressBar';
import Screen from '../../../src/components/Screen';
import Text from '../../../src/components/Text';
import { SPACE } from '../../../src/constants/layout';
import { useServices } from '../../../src/context/ServicesContext';
import { useAnnouncement } from '../../../src/hooks/useAnnouncement';
import { useFeedback } from '../../../src/hooks/useFeedback';
import { useAndroidBackButton } from '../useAndroidBackButton';

function StepHeader({ stepNumber }) {
  const insets = useSafeAreaInsets();
  const label = `Step ${stepNumber} of ${PROFILE_STEP_COUNT}`;
  useAnnouncement(label);

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <Text variant="secondary">{label}</Text>
      <ProgressBar label="Profile progress" value={stepNumber} max={PROFILE_STEP_COUNT} />
    </View>
  );
}

function SignOutButton() {
  const { session } = useServices();
  const { confirmAction } = useFeedback();

  async function handlePress() {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message: 'Finished steps are saved. Sign in with your e-mail address to carry on.',
      confirmLabel: 'Yes, sign out',
    });
    if (isConfirmed) {
      await session.signOut();
    }
  }

  return (
    <Button label="Sign out" variant="secondary" onPress={handlePress} style={styles.button} />
  );
}

/** The frame of a builder step. mutation is the step's save, and other props go to Screen. */
export default function StepLayout({
  step,
  mutation,
  isNextDisabled = false,
  onNext,
  footerNote,
  ...screenProps
}) {
  const hasPreviousStep = step.number > 1;
  useAndroidBackButton(hasPreviousStep, step.openPreviousStep);

  const footer = (
    <>
      {mutation.errorMessage ? (
        <Notice tone="danger" message={mutation.errorMessage} />
      ) : (
        footerNote
      )}
      {/* Unlike Columns, this row never stacks: a second line would crowd out the content. */}
      <View style={styles.buttonRow}>
        {hasPreviousStep ? (
          <Button
            label="Back"
            variant="secondary"
            onPress={step.openPreviousStep}
            style={styles.button}
          />
        ) : (
          <SignOutButton />
        )}
        <Button
          label={step.number === PROFILE_STEP_COUNT ? 'Finish' : 'Next'}
          isLoading={mutation.isPending}
          isDisabled={mutation.isDisabled || isNextDisabled}
          onPress={onNext}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Screen header={<StepHeader stepNumber={step.number} />} footer={footer} {...screenProps} />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
  buttonRow: { flexDirection: 'row', gap: SPACE.md },
  button: { flex: 1 },
});
