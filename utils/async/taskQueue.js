/** Returns `enqueue(task)`, which runs tasks one at a time. One that fails does not stop the next. */
export function createTaskQueue() {
  let last = Promise.resolve();
  return function enqueue(task) {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
