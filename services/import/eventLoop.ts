const TIME_SLICE_MS = 28;

let sliceStartTime = 0;
let isTimerPending = false;

function startSliceAtNextTurn(): Promise<void> {
  isTimerPending = true;
  return new Promise((resolve) =>
    setTimeout(() => {
      isTimerPending = false;
      sliceStartTime = performance.now();
      resolve();
    }, 0),
  );
}

/** Lets rendering and input run when TIME_SLICE_MS have passed since they last could. Otherwise resolves at once. */
export async function yieldToEventLoop(): Promise<void> {
  if (performance.now() - sliceStartTime >= TIME_SLICE_MS) await startSliceAtNextTurn();
  // The event loop also runs while the caller waits for SQLite, which saves a yield.
  else if (!isTimerPending) void startSliceAtNextTurn();
}
