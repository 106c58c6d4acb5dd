/** Where drawings are read from and rendered artwork is written to. */
import path from 'node:path';
import { APP_DIRECTORY } from '../../system/paths';

export const DRAWINGS_DIRECTORY = path.join(APP_DIRECTORY, 'scripts/art/cities');
export const ASSETS_DIRECTORY = path.join(APP_DIRECTORY, 'assets/scenes');
export const MODULES_DIRECTORY = path.join(APP_DIRECTORY, 'src/data/sceneAssets');
