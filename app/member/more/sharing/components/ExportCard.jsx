import { StyleSheet, View } from 'react-native';

import Card from '../../../../../src/components/Card';
import ListRow from '../../../../../src/components/ListRow';
import SubmitButton from '../../../../../src/components/SubmitButton';
import Text from '../../../../../src/components/Text';
import { SPACE } from '../../../../../src/constants/layout';
import { useServices } from '../../../../../src/context/ServicesContext';
import { useApiMutation } from '../../../../../src/hooks/useApiMutation';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';

// Also for FHIR: few apps on a share sheet accept application/fhir+json.
const SHARED_MIME_TYPE = 'application/json';

/** Other props go to the ListRow that heads the card. */
export default function ExportCard({
  format,
  documentName,
  description,
  buttonLabel,
  buttonVariant,
  ...props
}) {
  const { api, files } = useServices();
  const todayDate = useTodayDate();
  const download = useApiMutation(shareExport, { hasInlineError: true });

  async function shareExport() {
    const content = await api.exports.downloadExport(format);
    const fileName = `${documentName} ${todayDate}.json`;
    await files.shareFile({ fileName, mimeType: SHARED_MIME_TYPE, content });
  }

  return (
    <Card hasPadding={false}>
      <ListRow {...props} />
      <View style={styles.body}>
        <Text>{description}</Text>
        <SubmitButton
          mutation={download}
          label={buttonLabel}
          icon="download-outline"
          variant={buttonVariant}
          onPress={download.mutate}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.md, padding: SPACE.lg, paddingTop: 0 },
});
