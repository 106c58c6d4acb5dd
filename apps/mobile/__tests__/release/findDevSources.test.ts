import { findDevSources } from '../../scripts/release/findDevSources';

const APP_DIRECTORY = '/home/dev/mobile';

test('finds modules of dev/ by absolute or relative path', () => {
  const sources = [`${APP_DIRECTORY}/dev/saves.ts`, 'dev/clock.ts'];
  expect(findDevSources(sources, APP_DIRECTORY)).toEqual(sources);
});

test('ignores other paths that contain "dev"', () => {
  const sources = [`${APP_DIRECTORY}/device.ts`, `${APP_DIRECTORY}/node_modules/a/dev/index.js`];
  expect(findDevSources(sources, APP_DIRECTORY)).toEqual([]);
});
