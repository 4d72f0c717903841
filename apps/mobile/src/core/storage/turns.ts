/** Gives a function that runs each task once all earlier ones have ended. */
export function createTurns(first: Promise<unknown> = Promise.resolve()) {
  let last = first;
  return function inTurn<Outcome>(task: () => Promise<Outcome>) {
    const done = last.then(task);
    last = done.catch(() => {});
    return done;
  };
}
