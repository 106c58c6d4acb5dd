/** The absolute paths that scripts share, so that none depends on the working directory. */
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '../..');
export const REPOSITORY_ROOT = path.resolve(APP_DIRECTORY, '../..');
export const GENERATED_DATA_DIRECTORY = path.join(APP_DIRECTORY, 'src/data/generated');
export const JAPANESE_FONT_PATH = path.join(APP_DIRECTORY, 'assets/fonts/KleeOne-SemiBold.ttf');
