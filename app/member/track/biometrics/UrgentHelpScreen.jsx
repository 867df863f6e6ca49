import AdviceCard from './components/AdviceCard';
import { URGENT_ADVICE } from '../../../../domain/urgentReadings';
import Notice from '../../../../src/components/Notice';
import Screen from '../../../../src/components/Screen';

const EMERGENCY_ADVICE = {
  title: 'Call emergency services now',
  steps: [
    'If you have chest pain, serious trouble breathing, sudden weakness or numbness, or trouble seeing or speaking, call your local emergency number. Do not wait.',
  ],
};

/** Bundled with the app, so it opens offline. */
export default function UrgentHelpScreen() {
  return (
    <Screen title="Get urgent help">
      <Notice message="Fourfold and your coach are not an emergency service." />
      {[EMERGENCY_ADVICE, ...Object.values(URGENT_ADVICE)].map((advice) => (
        <AdviceCard key={advice.title} advice={advice} />
      ))}
    </Screen>
  );
}
