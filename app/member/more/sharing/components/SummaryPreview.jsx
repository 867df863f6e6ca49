import { useNavigation } from '@react-navigation/native';

import SummaryChart from './SummaryChart';
import Button from '../../../../../src/components/Button';
import Card from '../../../../../src/components/Card';
import ListRow from '../../../../../src/components/ListRow';
import RowGroup from '../../../../../src/components/RowGroup';
import Section from '../../../../../src/components/Section';
import Text from '../../../../../src/components/Text';

function SectionBody({ section: { kind, items, emptyText } }) {
  if (items.length === 0) {
    return (
      <Card>
        <Text tone="secondaryText">{emptyText}</Text>
      </Card>
    );
  }
  if (kind === 'list') {
    return (
      <Card>
        {items.map((item, index) => (
          <Text key={index}>{item}</Text>
        ))}
      </Card>
    );
  }
  if (kind === 'table') {
    return (
      <RowGroup>
        {items.map(([label, value, ...details]) => (
          <ListRow
            key={label}
            title={`${label}: ${value}`}
            subtitle={details.filter(Boolean).join(' · ')}
          />
        ))}
      </RowGroup>
    );
  }
  return items.map((chart) => <SummaryChart key={chart.title} chart={chart} />);
}

/** Shows content, from buildSummaryContent, at a size that reads well on a phone. */
export default function SummaryPreview({ content }) {
  const navigation = useNavigation();

  return (
    <>
      <Text tone="secondaryText">
        One or two pages to print, send or show at your appointment. Here is what they hold.
      </Text>
      <Card>
        <Text variant="overline">{content.title}</Text>
        <Text variant="heading">{content.name}</Text>
        <Text variant="secondary">{content.profileDetails.join('\n')}</Text>
        <Button
          label="Update my details"
          variant="secondary"
          onPress={() => navigation.navigate('ProfileEdit')}
        />
      </Card>
      {content.sections.map((section) => (
        <Section key={section.title} title={section.title}>
          <SectionBody section={section} />
          {Boolean(section.note) && <Text variant="secondary">{section.note}</Text>}
        </Section>
      ))}
      <Text variant="secondary">{content.footer}</Text>
    </>
  );
}
