import type { Scheduler } from '../../platform/Scheduler';

const SLICE_LENGTH = 2000;

/** Yields to the event loop between slices, so that long work does not block input. */
export async function forEachInSlices<Value>(
  values: readonly Value[],
  scheduler: Pick<Scheduler, 'yieldToEventLoop'>,
  visitValue: (value: Value) => void,
): Promise<void> {
  for (let start = 0; start < values.length; start += SLICE_LENGTH) {
    if (start > 0) await scheduler.yieldToEventLoop();
    for (const value of values.slice(start, start + SLICE_LENGTH)) visitValue(value);
  }
}
