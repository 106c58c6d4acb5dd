/** Detects development-only modules in a release bundle. */
import path from 'node:path';

/** Returns the entries of a source map's `sources` that are inside `<appDirectory>/dev`. */
export function findDevSources(sources: string[], appDirectory: string): string[] {
  const devPrefix = path.join(appDirectory, 'dev', path.sep);
  return sources.filter(source => path.resolve(appDirectory, source).startsWith(devPrefix));
}
