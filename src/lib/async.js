/** Short enough that a slice and a React render share one frame. */
const TIME_SLICE_MS = 4;

export function waitMs(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Runs an `operation` whose failure the user has no need to see, such as a haptic tap. */
export async function ignoreFailure(operation) {
  try {
    return await operation();
  } catch {
    return undefined;
  }
}

/** Maps `items`, and yields to the event loop whenever a time slice is used up. */
export async function mapInTimeSlices(items, mapItem) {
  const results = [];
  let sliceStartTime = performance.now();
  for (const item of items) {
    results.push(mapItem(item));
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      await waitMs(0);
      sliceStartTime = performance.now();
    }
  }
  return results;
}
