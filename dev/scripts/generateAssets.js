import sharp from 'sharp';

const TRANSPARENT = '#00000000';

// An adaptive icon's mask can hide everything outside the middle 61% of its canvas.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, logoSize: 700, background: '#0f172a', channels: 3 },
  {
    fileName: 'adaptive-icon.png',
    size: 1024,
    logoSize: 500,
    background: TRANSPARENT,
    channels: 4,
  },
  { fileName: 'splash-icon.png', size: 512, logoSize: 512, background: TRANSPARENT, channels: 4 },
  {
    fileName: 'notification-icon.png',
    size: 96,
    logoSize: 88,
    background: TRANSPARENT,
    channels: 4,
  },
];

for (const { fileName, size, logoSize, background, channels } of IMAGES) {
  const logo = await sharp('assets/logo.svg').resize(logoSize).png().toBuffer();
  await sharp({ create: { width: size, height: size, channels, background } })
    .composite([{ input: logo }])
    .toFile(`assets/${fileName}`);
}
