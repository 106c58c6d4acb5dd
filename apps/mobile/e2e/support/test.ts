/** Playwright's `test`, failing on any console warning or error and on any request off this machine. */
import { test as base, expect, type BrowserContext } from '@playwright/test';

const REMOTE_URL = /^(https?|wss?):\/\/(?!(localhost|127\.0\.0\.1)[:/])/;

/** Blocks remote hosts. The returned array collects the context's problems as they occur. */
export async function monitorContext(context: BrowserContext): Promise<string[]> {
  const problems: string[] = [];
  context.on('console', message => {
    if (message.type() === 'error' || message.type() === 'warning') {
      problems.push(message.text());
    }
  });
  context.on('weberror', webError => problems.push(String(webError.error().stack)));
  await context.route(REMOTE_URL, route => {
    problems.push(`Blocked request to ${route.request().url()}`);
    return route.abort();
  });
  return problems;
}

export const test = base.extend<{ expectedProblem: RegExp | null; problemCheck: void }>({
  expectedProblem: [null, { option: true }],
  problemCheck: [
    async ({ context, expectedProblem }, runTest) => {
      const problems = await monitorContext(context);
      await runTest();
      expect(problems.filter(problem => !expectedProblem?.test(problem))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
