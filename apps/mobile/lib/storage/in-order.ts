/** Makes a runner whose tasks start one after the other, whether or not the last one failed. */
export function createOrderedRunner(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
