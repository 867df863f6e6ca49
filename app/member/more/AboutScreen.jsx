import appConfig from '../../../app.json';
import InfoCard from '../../../src/components/InfoCard';
import ListRow from '../../../src/components/ListRow';
import Logo from '../../../src/components/Logo';
import RowGroup from '../../../src/components/RowGroup';
import Screen from '../../../src/components/Screen';

const TOPICS = [
  {
    icon: 'information-circle',
    tone: 'warning',
    title: 'Not medical advice',
    paragraphs: [
      'Fourfold supports healthy habits. It does not diagnose or treat any condition, so talk to your doctor about your health and your medicines.',
      'The articles, programmes, questions and advice that come with the app were written by an AI model and have not been clinically reviewed.',
    ],
  },
  {
    icon: 'medkit',
    tone: 'primary',
    title: 'Medication names',
    paragraphs: [
      'Names come from RxNorm (October 2026 release), courtesy of the U.S. National Library of Medicine (NLM), and may not reflect its latest data.',
      'NLM is not responsible for Fourfold and does not endorse or recommend it.',
    ],
  },
  {
    icon: 'nutrition',
    tone: 'success',
    title: 'Food figures',
    paragraphs: [
      'Figures come from the Food and Nutrient Database for Dietary Studies (FNDDS) 2021–2023, published by the Agricultural Research Service of the U.S. Department of Agriculture (USDA).',
    ],
  },
];

export default function AboutScreen() {
  return (
    <Screen title="About">
      <RowGroup>
        <ListRow
          leading={<Logo size={44} />}
          title="Fourfold"
          subtitle={`Version ${appConfig.expo.version}`}
        />
      </RowGroup>
      {TOPICS.map((topic) => (
        <InfoCard key={topic.title} {...topic} />
      ))}
    </Screen>
  );
}
