// Renders the app's icons and the demo photo from their SVG sources.
import path from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = 'apps/mobile/assets';
const FIXTURE_DIRECTORY = 'dev/fixtures';
const TRANSPARENT = '#00000000';

interface Icon {
  fileName: string;
  sourceFileName: string;
  size: number;
  /** The side of the artwork, which is centred in the icon. */
  artworkSize: number;
  backgroundColor?: string;
}

/** Keeps Pip inside the circle that no Android launcher masks: 66 of the icon's 108 dp. */
const ADAPTIVE_ARTWORK_SIZE = 580;

const ICONS: Icon[] = [
  {
    fileName: 'icon.png',
    sourceFileName: 'pip.svg',
    size: 1024,
    artworkSize: 900,
    backgroundColor: '#E4F3EA',
  },
  {
    fileName: 'adaptive-icon.png',
    sourceFileName: 'pip.svg',
    size: 1024,
    artworkSize: ADAPTIVE_ARTWORK_SIZE,
  },
  {
    fileName: 'monochrome-icon.png',
    sourceFileName: 'pip-silhouette.svg',
    size: 1024,
    artworkSize: ADAPTIVE_ARTWORK_SIZE,
  },
  { fileName: 'splash-icon.png', sourceFileName: 'pip.svg', size: 1024, artworkSize: 900 },
  {
    fileName: 'notification-icon.png',
    sourceFileName: 'pip-silhouette.svg',
    size: 96,
    artworkSize: 96,
  },
];

async function renderIcon(icon: Icon): Promise<void> {
  const margin = (icon.size - icon.artworkSize) / 2;
  const background = icon.backgroundColor ?? TRANSPARENT;

  await sharp(path.join(ASSET_DIRECTORY, icon.sourceFileName))
    .resize(icon.artworkSize)
    // The App Store rejects an icon that has an alpha channel.
    .flatten(icon.backgroundColor !== undefined && { background })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background })
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSET_DIRECTORY, icon.fileName));
}

async function renderDemoPhoto(): Promise<void> {
  await sharp(path.join(FIXTURE_DIRECTORY, 'demo-fridge.svg'))
    .jpeg({ quality: 87, chromaSubsampling: '4:4:4', mozjpeg: true })
    .toFile(path.join(FIXTURE_DIRECTORY, 'demo-fridge.jpg'));
}

void Promise.all([...ICONS.map(renderIcon), renderDemoPhoto()]);
