import type { Scheduler } from '../../platform/Scheduler';

const TRACKS_PER_SLICE = 1000;

export interface WorkSlicer {
  /** Counts work on `trackCount` tracks, and yields to the event loop when the slice is full. */
  countWork(trackCount: number): Promise<void>;
}

export function createWorkSlicer(scheduler: Scheduler): WorkSlicer {
  let sliceTrackCount = 0;
  return {
    async countWork(trackCount) {
      sliceTrackCount += trackCount;
      if (sliceTrackCount < TRACKS_PER_SLICE) return;
      sliceTrackCount = 0;
      await scheduler.yieldToEventLoop();
    },
  };
}
