/** `npm run -s grade -- FILE`: grades each line as writing from memory, and prints a JSON line. */
import { createGradeReport } from './gradeReport';
import { readSampleFile } from './sampleFile';

function reportError(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function gradeFile(filePath: string): void {
  for (const line of readSampleFile(filePath)) {
    if ('error' in line) {
      reportError(`${filePath}: ${line.error}`);
    } else {
      console.log(JSON.stringify(createGradeReport(line.sample)));
    }
  }
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  reportError('Usage: npm run -s grade -- FILE');
}
try {
  filePaths.forEach(gradeFile);
} catch (error) {
  reportError(String(error));
}
