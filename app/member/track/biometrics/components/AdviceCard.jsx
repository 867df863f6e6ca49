import Badge from '../../../../../src/components/Badge';
import Card from '../../../../../src/components/Card';
import Text from '../../../../../src/components/Text';

/** advice is an entry of URGENT_ADVICE. */
export default function AdviceCard({ advice }) {
  return (
    <Card>
      <Text variant="subheading" role="heading" tone="danger">
        {advice.title}
      </Text>
      {advice.rangeText && <Badge tone="secondaryText" label={advice.rangeText} />}
      {advice.steps.map((step) => (
        <Text key={step}>{step}</Text>
      ))}
    </Card>
  );
}
