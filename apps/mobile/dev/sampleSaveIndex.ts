/** Finds the files in sampleSaves/. Each exports `populateSave`. */
import type { SaveStore } from '../src/store/save/SaveStore';

interface SampleSave {
  populateSave(save: SaveStore): void;
}

const LOADERS = import.meta.glob<SampleSave>('./sampleSaves/*.ts');

export function listSampleSaveNames(): string[] {
  return Object.keys(LOADERS).map(path => path.replace(/^.*\/|\.ts$/g, ''));
}

export function loadSampleSave(name: string): Promise<SampleSave> {
  const loadModule = LOADERS[`./sampleSaves/${name}.ts`];
  if (!loadModule) {
    throw new Error(
      `Unknown sample save "${name}"; expected one of ${listSampleSaveNames().join(', ')}`,
    );
  }
  return loadModule();
}
