/** Runs an audio tool without a shell. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** An option with its values. */
export type ArgumentGroup = (string | number)[];

const execFileAsync = promisify(execFile);

/** Resolves with the command's stderr, where sox prints statistics. Rejects on a non-zero exit. */
export async function runCommand(
  command: string,
  argumentGroups: ArgumentGroup[],
): Promise<string> {
  const { stderr } = await execFileAsync(command, argumentGroups.flat().map(String));
  return stderr;
}
