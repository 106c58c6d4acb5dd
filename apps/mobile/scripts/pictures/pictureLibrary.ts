/** Looks up word pictures by name: our own SVG files first, then the Fluent Emoji icons. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { icons as iconSet } from '@iconify-json/fluent-emoji-flat';
import { APP_DIRECTORY } from '../system/paths';

const CUSTOM_PICTURE_DIRECTORY = path.join(APP_DIRECTORY, 'content/pictures');
const PICTURE_SIZE = 32;

/** The elements that react-native-svg draws alike on Android and iOS. */
const SUPPORTED_ELEMENTS = new Set([
  ...['svg', 'g', 'defs', 'use', 'clipPath', 'linearGradient', 'radialGradient', 'stop'],
  ...['path', 'rect', 'circle', 'ellipse', 'line', 'polygon', 'polyline'],
]);

function findCustomSvg(name: string): string | undefined {
  const filePath = path.join(CUSTOM_PICTURE_DIRECTORY, `${name}.svg`);
  return existsSync(filePath)
    ? readFileSync(filePath, 'utf8').replace(/>\s+</g, '><').trim()
    : undefined;
}

function findIconSvg(name: string): string | undefined {
  const alias = iconSet.aliases?.[name];
  const body = iconSet.icons[alias?.parent ?? name]?.body;
  if (body === undefined) {
    return undefined;
  }
  const content = alias?.hFlip
    ? `<g transform="translate(${PICTURE_SIZE} 0) scale(-1 1)">${body}</g>`
    : body;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PICTURE_SIZE} ${PICTURE_SIZE}">${content}</svg>`;
}

function findPictureSvg(name: string): string | undefined {
  return findCustomSvg(name) ?? findIconSvg(name);
}

function findUnsupportedElement(svg: string): string | undefined {
  return svg.match(/(?<=<)\w+/g)?.find(element => !SUPPORTED_ELEMENTS.has(element));
}

/** False if `name` is unknown, or if a phone cannot draw its picture. */
export function hasPicture(name: string): boolean {
  const svg = findPictureSvg(name);
  return svg !== undefined && findUnsupportedElement(svg) === undefined;
}

/** Returns a complete SVG document. Throws with the cause if `hasPicture(name)` is false. */
export function readPictureSvg(name: string): string {
  const svg = findPictureSvg(name);
  if (svg === undefined) {
    throw new Error(
      `Unknown picture "${name}": expected a Fluent Emoji icon or content/pictures/${name}.svg`,
    );
  }
  const unsupportedElement = findUnsupportedElement(svg);
  if (unsupportedElement !== undefined) {
    throw new Error(`Picture "${name}" uses the unsupported element <${unsupportedElement}>`);
  }
  return svg;
}

export function listPictureNames(): string[] {
  const customNames = readdirSync(CUSTOM_PICTURE_DIRECTORY).map(file => path.parse(file).name);
  const iconNames = Object.keys({ ...iconSet.icons, ...iconSet.aliases });
  return [...new Set([...customNames, ...iconNames])].filter(hasPicture).sort();
}
