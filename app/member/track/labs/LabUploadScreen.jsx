import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { formatFileSize } from './fileSizes';
import { FILE_REQUIREMENT, useReportPicker } from './useReportPicker';
import { MAX_LAB_BYTES_PER_MEMBER } from '../../../../domain/labs';
import Button from '../../../../src/components/Button';
import Card from '../../../../src/components/Card';
import FormDateField from '../../../../src/components/form/FormDateField';
import ListRow from '../../../../src/components/ListRow';
import ProgressBar from '../../../../src/components/ProgressBar';
import RowGroup from '../../../../src/components/RowGroup';
import Screen from '../../../../src/components/Screen';
import SubmitButton from '../../../../src/components/SubmitButton';
import { useServices } from '../../../../src/context/ServicesContext';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';
import { useDiscardConfirmation } from '../../../../src/hooks/useDiscardConfirmation';
import { useRecordId } from '../../../../src/hooks/useRecordId';

const MESSAGES_BY_CODE = {
  payload_too_large: `This file is too large. ${FILE_REQUIREMENT}`,
  unsupported_media_type: 'This file is not a PDF. Choose the PDF that your lab or clinic sent.',
  lab_storage_full: `You can keep up to ${formatFileSize(MAX_LAB_BYTES_PER_MEMBER)} of reports. Delete an older one to make room.`,
};

export default function LabUploadScreen() {
  const { api } = useServices();
  const id = useRecordId();
  const { control, handleSubmit } = useForm({ defaultValues: { takenAt: useTodayDate() } });
  const { file, errorMessage, pickReport } = useReportPicker();
  const [sentFile, setSentFile] = useState(null);
  const [progress, setProgress] = useState(0);
  const upload = useApiMutation(uploadReport, {
    hasInlineError: true,
    messagesByCode: MESSAGES_BY_CODE,
    successMessage: 'Report uploaded',
    onSuccess: () => closeScreen(),
  });
  // A pending upload continues after the screen closes, and reports its outcome in a toast.
  const closeScreen = useDiscardConfirmation(Boolean(file) && !upload.isPending);
  const uploadErrorMessage = file === sentFile ? upload.errorMessage : null;

  function uploadReport({ takenAt }) {
    setSentFile(file);
    setProgress(0);
    return api.labs.uploadFile({ id, takenAt, file }, setProgress);
  }

  return (
    <Screen
      title="Upload a report"
      footer={
        <>
          {upload.isPending && <ProgressBar label="Upload progress" value={progress} max={1} />}
          <SubmitButton
            label={upload.isPending ? `Uploading… ${Math.round(progress * 100)}%` : 'Upload'}
            mutation={{ ...upload, errorMessage: errorMessage ?? uploadErrorMessage }}
            isDisabled={!file}
            onPress={handleSubmit(upload.mutate)}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon={file ? 'document-text' : 'document-attach'}
          tone="accent"
          title={file ? file.fileName : 'No file chosen yet'}
          subtitle={file ? formatFileSize(file.byteCount) : FILE_REQUIREMENT}
        />
      </RowGroup>
      <Button
        label={file ? 'Choose another PDF' : 'Choose a PDF'}
        variant={file ? 'secondary' : 'primary'}
        isDisabled={upload.isPending}
        onPress={pickReport}
      />
      <Card>
        <FormDateField control={control} name="takenAt" label="Test date" />
      </Card>
    </Screen>
  );
}
