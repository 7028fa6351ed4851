/** Returns a function that runs tasks one at a time, in order. A failed task does not stop the later ones. */
export function createSerialQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
