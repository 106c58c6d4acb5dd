/** Renders the logo as the Android, iOS and store icons, and as the input of the splash generator. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { APP_DIRECTORY } from '../system/paths';
import { runScript } from '../system/runScript';
import { drawLogo, type LogoOptions } from './drawLogo';

interface IconFile extends LogoOptions {
  /** Relative to apps/mobile. */
  file: string;
  sizePx: number;
}

interface AndroidIcon extends LogoOptions {
  resourceType: 'mipmap' | 'drawable';
  name: string;
  sizeDp: number;
}

const IOS_ICON_SET = 'ios/Fudemichi/Images.xcassets/AppIcon.appiconset';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Keeps the artwork inside the 66 dp circle that every launcher mask leaves visible. */
const ADAPTIVE_LAYER = {
  resourceType: 'mipmap',
  sizeDp: 108,
  background: 'none',
  scale: 0.54,
} as const;

const ANDROID_ICONS: AndroidIcon[] = [
  { ...ADAPTIVE_LAYER, name: 'ic_launcher_foreground', palette: 'color' },
  { ...ADAPTIVE_LAYER, name: 'ic_launcher_monochrome', palette: 'monochrome' },
  {
    resourceType: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    palette: 'color',
    background: 'circle',
    scale: 0.76,
  },
  {
    resourceType: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    palette: 'monochrome',
    background: 'none',
    scale: 1,
  },
];

const LARGE_ICON = { sizePx: 1024, palette: 'color', background: 'none', scale: 0.84 } as const;

const LARGE_ICON_FILES: IconFile[] = [
  { ...LARGE_ICON, file: `${IOS_ICON_SET}/icon.png`, background: 'square' },
  { ...LARGE_ICON, file: `${IOS_ICON_SET}/icon-dark.png` },
  { ...LARGE_ICON, file: 'assets/branding/store-icon.png', background: 'square', sizePx: 512 },
  { ...LARGE_ICON, file: 'assets/branding/logo.png', scale: 1 },
];

function listDensityFiles({ resourceType, name, sizeDp, ...options }: AndroidIcon): IconFile[] {
  return Object.entries(ANDROID_DENSITIES).map(([density, pixelsPerDp]) => ({
    ...options,
    file: `android/app/src/main/res/${resourceType}-${density}/${name}.png`,
    sizePx: sizeDp * pixelsPerDp,
  }));
}

async function writeIcon({ file, sizePx, ...options }: IconFile): Promise<void> {
  const outputPath = path.join(APP_DIRECTORY, file);
  const image = sharp(Buffer.from(drawLogo(options))).resize(sizePx);
  if (options.background === 'square') {
    // The App Store rejects a main icon that has an alpha channel.
    image.removeAlpha();
  }
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function renderIcons(): Promise<void> {
  const iconFiles = [...ANDROID_ICONS.flatMap(listDensityFiles), ...LARGE_ICON_FILES];
  await Promise.all(iconFiles.map(writeIcon));
  console.log(`Rendered ${iconFiles.length} icons.`);
}

runScript(renderIcons);
