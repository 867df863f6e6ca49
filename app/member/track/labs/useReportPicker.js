import { useState } from 'react';

import { formatFileSize } from './fileSizes';
import { LAB_FILE_MIME_TYPE, MAX_LAB_FILE_BYTES } from '../../../../domain/labs';
import { useServices } from '../../../../src/context/ServicesContext';

export const FILE_REQUIREMENT = `Choose a PDF of ${formatFileSize(MAX_LAB_FILE_BYTES)} or less.`;
const UNREADABLE_FILE_MESSAGE = 'We could not read that file. Please choose it again.';

function buildSelection(file) {
  if (file.byteCount <= MAX_LAB_FILE_BYTES) {
    return { file };
  }
  return {
    errorMessage: `This file is too large (${formatFileSize(file.byteCount)}). ${FILE_REQUIREMENT}`,
  };
}

/** Returns pickReport, with either the picked `file` or the errorMessage that refused it. */
export function useReportPicker() {
  const { files } = useServices();
  const [selection, setSelection] = useState({});

  async function pickReport() {
    try {
      const file = await files.pickFile(LAB_FILE_MIME_TYPE);
      if (file) {
        setSelection(buildSelection(file));
      }
    } catch {
      setSelection({ errorMessage: UNREADABLE_FILE_MESSAGE });
    }
  }

  return { ...selection, pickReport };
}
