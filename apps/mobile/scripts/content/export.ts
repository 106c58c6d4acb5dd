/** Prints the built content as one JSON object. */
import { runScript } from '../system/runScript';
import { compileContent } from './compile';
import { createExport } from './output/createExport';

runScript(() => console.log(JSON.stringify(createExport(compileContent()))));
