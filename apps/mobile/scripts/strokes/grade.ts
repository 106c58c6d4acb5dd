/** `npm run -s grade -- FILE`: grades each line as writing from memory, and prints a JSON line. */
import { runScript } from '../system/runScript';
import { createGradeReport } from './gradeReport';
import { readSampleFile } from './sampleFile';

function gradeFile(filePath: string): void {
  for (const line of readSampleFile(filePath)) {
    if ('error' in line) {
      console.error(`${filePath}: ${line.error}`);
      process.exitCode = 1;
    } else {
      console.log(JSON.stringify(createGradeReport(line.sample)));
    }
  }
}

runScript(() => {
  const filePaths = process.argv.slice(2);
  if (filePaths.length === 0) {
    throw new Error('Usage: npm run -s grade -- FILE');
  }
  filePaths.forEach(gradeFile);
});
