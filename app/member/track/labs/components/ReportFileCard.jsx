import ReviewStatusBadge from './ReviewStatusBadge';
import { LAB_FILE_MIME_TYPE } from '../../../../../domain/labs';
import Button from '../../../../../src/components/Button';
import Card from '../../../../../src/components/Card';
import Text from '../../../../../src/components/Text';
import { useServices } from '../../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { useApiMutation } from '../../../../../src/hooks/useApiMutation';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { formatDay } from '../../../../../src/utils/dateFormat';
import { formatFileSize } from '../fileSizes';

export default function ReportFileCard({ report }) {
  const { api, files } = useServices();
  const { memberId } = useViewedMember();
  const todayDate = useTodayDate();
  const download = useApiMutation(async () => {
    const content = await api.labs.downloadFile(report.id, { memberId });
    await files.shareFile({ fileName: report.fileName, mimeType: LAB_FILE_MIME_TYPE, content });
  });

  return (
    <Card>
      <Text variant="subheading">{report.fileName}</Text>
      <Text variant="secondary">
        {formatDay(report.takenAt, todayDate)} · {formatFileSize(report.byteCount)}
      </Text>
      <ReviewStatusBadge status={report.status} />
      <Button
        label="Open PDF"
        icon="open-outline"
        variant="secondary"
        isLoading={download.isPending}
        isDisabled={download.isDisabled}
        onPress={download.mutate}
      />
    </Card>
  );
}
