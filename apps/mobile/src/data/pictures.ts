/** Read-only access to the pictures of words. */
import { PICTURE_SVGS } from './generated/pictures';

/** Returns a complete SVG document. Throws if the content does not use the picture `name`. */
export function getPictureSvg(name: string): string {
  const svg = PICTURE_SVGS[name];
  if (svg === undefined) {
    throw new Error(`Picture "${name}" is not in the built content`);
  }
  return svg;
}
