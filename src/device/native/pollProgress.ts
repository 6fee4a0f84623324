const POLL_INTERVAL_MS = 250;

/** Reports the progress of `source` until `operation` settles. */
export async function pollProgress(
  operation: Promise<void>,
  source: { getProgress(): Promise<number> },
  onProgress: (fraction: number) => void,
): Promise<void> {
  let isRunning = true;
  async function reportProgress(): Promise<void> {
    const fraction = await source.getProgress().catch(() => 0);
    if (isRunning && fraction > 0) onProgress(fraction);
  }

  const timer = setInterval(() => void reportProgress(), POLL_INTERVAL_MS);
  try {
    await operation;
  } finally {
    isRunning = false;
    clearInterval(timer);
  }
}
