import { networkInterfaces } from 'node:os';
import { styleText } from 'node:util';

import { toQR } from 'toqr';

const MARGIN_SIZE = 2;
// One character draws two modules. The index is top + 2 × bottom, where a dark module is 1.
const BLOCK_CHARACTERS = [' ', '▀', '▄', '█'];

function formatQrCode(text) {
  const modules = toQR(text);
  const size = Math.sqrt(modules.length);
  const getModule = (x, y) => (x >= 0 && x < size ? (modules[y * size + x] ?? 0) : 0);
  const coordinates = Array.from(
    { length: size + 2 * MARGIN_SIZE },
    (item, index) => index - MARGIN_SIZE,
  );
  return coordinates
    .filter((y) => y % 2 === 0)
    .map((y) => coordinates.map((x) => BLOCK_CHARACTERS[getModule(x, y) + 2 * getModule(x, y + 1)]))
    .map((characters) => styleText(['black', 'bgWhiteBright'], characters.join('')))
    .join('\n');
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Returns the address that a phone opens, with its QR code. Headless Expo prints neither. */
export function describePhoneAddress(environment, expoPort) {
  const host = environment.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress() || 'localhost';
  const url = `exp://${host}:${expoPort}`;
  return `${formatQrCode(url)}\n\nPhone:            ${url}`;
}
