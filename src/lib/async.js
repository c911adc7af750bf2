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

/** Maps `items` in short time slices, each in its own turn of the event loop. */
export async function mapInTimeSlices(items, mapItem) {
  const results = [];
  let sliceEndTime = -Infinity;
  for (const item of items) {
    if (performance.now() >= sliceEndTime) {
      await waitMs(0);
      sliceEndTime = performance.now() + TIME_SLICE_MS;
    }
    results.push(mapItem(item));
  }
  return results;
}
