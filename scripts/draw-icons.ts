// Redraws the committed icons: npx tsx scripts/draw-icons.ts
import sharp from 'sharp';

const BLUE = '#0066ff';

/** A QR code's three corner squares, with a tick where the fourth would be. */
const MARK = [
  ...[
    [0, 0],
    [56, 0],
    [0, 56],
  ].map(
    ([x, y]) =>
      `<rect x="${x + 4}" y="${y + 4}" width="36" height="36" rx="9"/>` +
      `<rect x="${x + 15}" y="${y + 15}" width="14" height="14" rx="3.5" fill="#fff" stroke="none"/>`,
  ),
  '<path d="M59 80l13 14 24-31" stroke-width="10"/>',
].join('');

interface Icon {
  file: string;
  pixels: number;
  /** The mark's share of the width. Launchers crop to a circle, so theirs is smaller. */
  scale: number;
  ground: 'square' | 'rounded' | 'none';
}

const ICONS: Icon[] = [
  { file: 'assets/icon.png', pixels: 1024, scale: 0.58, ground: 'square' },
  { file: 'assets/icon-foreground.png', pixels: 1024, scale: 0.4, ground: 'none' },
  { file: 'assets/splash.png', pixels: 512, scale: 0.6, ground: 'rounded' },
  { file: 'public/icons/favicon.png', pixels: 64, scale: 0.7, ground: 'rounded' },
  { file: 'public/icons/apple-touch.png', pixels: 180, scale: 0.58, ground: 'square' },
  { file: 'public/icons/192.png', pixels: 192, scale: 0.6, ground: 'rounded' },
  { file: 'public/icons/512.png', pixels: 512, scale: 0.6, ground: 'rounded' },
  { file: 'public/icons/maskable.png', pixels: 512, scale: 0.52, ground: 'square' },
];

async function draw({ file, pixels, scale, ground }: Icon): Promise<void> {
  const inset = 50 * (1 - scale);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">
    <rect width="100" height="100" rx="${ground === 'rounded' ? 22 : 0}" fill="${ground === 'none' ? 'none' : BLUE}"/>
    <g transform="translate(${inset} ${inset}) scale(${scale})" fill="none" stroke="#fff" stroke-width="8"
      stroke-linecap="round" stroke-linejoin="round">${MARK}</g>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon with an alpha channel.
  if (ground === 'square') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(`${__dirname}/../apps/mobile/${file}`);
}

void Promise.all(ICONS.map(draw));
