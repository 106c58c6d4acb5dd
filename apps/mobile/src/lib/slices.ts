/** Spreads a long loop over many turns of the event loop, so that touches and frames get through. */
const SLICE_DURATION_MS = 6;

let isSlicingEnabled = true;

/** Disable it in the background, where Android pauses timers and a sliced loop would stall. */
export function setSlicingEnabled(isEnabled: boolean): void {
  isSlicingEnabled = isEnabled;
}

export async function forEachInSlices<Value>(
  values: Iterable<Value>,
  visitValue: (value: Value) => void,
): Promise<void> {
  let sliceStart = Date.now();
  for (const value of values) {
    visitValue(value);
    if (isSlicingEnabled && Date.now() - sliceStart >= SLICE_DURATION_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
  }
}
