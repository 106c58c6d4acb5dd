/** `npm run font`: writes assets/fonts. Each file has its PostScript name, which both platforms resolve. */
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { requireFile } from '../system/debianPackages';
import { APP_DIRECTORY } from '../system/paths';
import { runScript } from '../system/runScript';
import { buildCharacterSet } from './characterSet';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'assets/fonts');
const JAPANESE_FONT = 'KleeOne-SemiBold.ttf';
const INTERFACE_FONTS = [
  'PretendardStd-Regular.otf',
  'PretendardStd-SemiBold.otf',
  'PretendardStd-Bold.otf',
];

async function writeJapaneseFont(): Promise<void> {
  const sourcePath = requireFile(`/usr/share/fonts/truetype/klee/${JAPANESE_FONT}`, 'fonts-klee');
  const subset = await subsetFont(readFileSync(sourcePath), buildCharacterSet(), {
    targetFormat: 'sfnt',
    noHinting: true,
    noLayoutClosure: true,
  });
  writeFileSync(path.join(OUTPUT_DIRECTORY, JAPANESE_FONT), subset);
  console.log(`${JAPANESE_FONT}: ${(subset.length / 1e6).toFixed(1)} MB`);
}

/** Pretendard is a reserved font name, so its Latin edition ships in place of a subset. */
function copyInterfaceFonts(): void {
  for (const fileName of INTERFACE_FONTS) {
    copyFileSync(
      require.resolve(`pretendard-std/dist/public/static/${fileName}`),
      path.join(OUTPUT_DIRECTORY, fileName),
    );
  }
}

runScript(async () => {
  copyInterfaceFonts();
  await writeJapaneseFont();
});
