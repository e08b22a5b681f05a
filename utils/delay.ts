/** Resolves after delayMs, or as soon as signal aborts. */
export function waitUnlessAborted(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endWait, signal?.aborted ? 0 : delayMs);
    signal?.addEventListener('abort', endWait);

    function endWait(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', endWait);
      resolve();
    }
  });
}
