const DEFAULT_BASE_NAME = 'Lab report';
// At three UTF-8 bytes per code unit, this fits the 255 bytes that phones allow for a file name.
const MAX_BASE_NAME_LENGTH = 80;
const RESERVED_CHARACTER_PATTERN = /[\p{Cc}\p{Bidi_Control}/\\:*?"<>|]/gu;

/** Returns a name ending in .pdf that is safe to write on a phone or computer. */
export function toPdfFileName(clientFileName = '') {
  const baseName = clientFileName
    .replace(RESERVED_CHARACTER_PATTERN, '_')
    .replace(/\.pdf$/i, '')
    .replace(/^[.\s]+/, '')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .toWellFormed()
    .trim();
  return `${baseName || DEFAULT_BASE_NAME}.pdf`;
}

export function buildContentDisposition(fileName) {
  // RFC 8187 also reserves these four characters, which encodeURIComponent keeps.
  const encodedName = encodeURIComponent(fileName).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename*=UTF-8''${encodedName}`;
}
