/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A rejection reaches only this task's caller, and later tasks still run. */
  addTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
