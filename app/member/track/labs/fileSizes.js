import { BYTES_PER_MEGABYTE } from '../../../../domain/labs';
import { ceilTo } from '../../../../domain/numbers';

const BYTES_PER_KILOBYTE = 1024;

/** "19 KB" or "1.2 MB". Rounds up, so that a file just over a limit never shows as the limit. */
export function formatFileSize(byteCount) {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`
    : `${ceilTo(byteCount / BYTES_PER_MEGABYTE, 1)} MB`;
}
