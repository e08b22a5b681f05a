const TIME_SLICE_MS = 24;

let sliceStartTime = 0;

/** Lets rendering and input run when TIME_SLICE_MS have passed since they last could. Otherwise resolves at once. */
export async function yieldToEventLoop(): Promise<void> {
  if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartTime = performance.now();
}
