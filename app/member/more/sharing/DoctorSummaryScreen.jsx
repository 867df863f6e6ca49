import SummaryPreview from './components/SummaryPreview';
import { buildSummaryContent } from './summary/summaryContent';
import { buildSummaryHtml } from './summary/summaryHtml';
import { PAGE_MARGIN_POINTS } from './summary/summaryStyle';
import Button from '../../../../src/components/Button';
import QueryContent from '../../../../src/components/QueryContent';
import Screen from '../../../../src/components/Screen';
import { useServices } from '../../../../src/context/ServicesContext';
import { useAccount } from '../../../../src/hooks/useAccount';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';
import { useApiQuery } from '../../../../src/hooks/useApiQuery';

export default function DoctorSummaryScreen() {
  const { api, files, printer } = useServices();
  const member = useAccount();
  const query = useApiQuery(['doctorSummary'], api.exports.getDoctorSummary);
  const share = useApiMutation(async (summary) => {
    const file = await printer.printToFile({
      html: buildSummaryHtml(buildSummaryContent(summary, member)),
      documentName: `Fourfold summary ${summary.date}`,
      marginPoints: PAGE_MARGIN_POINTS,
    });
    await files.shareLocalFile(file);
  });

  // The PDF is made on the phone, so the button stays enabled offline.
  const shareButton = query.data && (
    <Button
      label="Share PDF"
      icon="share-outline"
      isLoading={share.isPending}
      onPress={() => share.mutate(query.data)}
    />
  );

  return (
    <Screen title="Summary for my doctor" query={query} footer={shareButton}>
      <QueryContent query={query}>
        {(summary) => <SummaryPreview content={buildSummaryContent(summary, member)} />}
      </QueryContent>
    </Screen>
  );
}
