/** Compiles the class names as Metro does. Under Jest, NativeWind otherwise ignores `className`. */
import { readFileSync } from 'node:fs';
import postcss from 'postcss';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import tailwindcss from 'tailwindcss';
import tailwindConfig from '../../tailwind.config';

const STYLESHEET_PATH = require.resolve('../../global.css');

export async function compileNativeStyles() {
  process.env.NATIVEWIND_OS = Platform.OS;
  const { css } = await postcss(tailwindcss(tailwindConfig)).process(
    readFileSync(STYLESHEET_PATH, 'utf8'),
    { from: STYLESHEET_PATH },
  );
  return cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
}
