import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../../platform/AppLifecycle';
import type { Scheduler } from '../../platform/Scheduler';
import type { SystemInfo } from '../../platform/SystemInfo';
import type { TimeOfDay, TimePicker } from '../../platform/TimePicker';
import type { NoticeService } from '../notices/createNoticeService';
import type { PlaybackService, SleepCommands } from '../playback/PlaybackService';
import type { SettingsService } from '../settings/createSettingsService';
import type { StorageService } from '../storage/StorageService';
import { getNextOccurrenceMs } from './getNextOccurrenceMs';
import {
  MINUTE_MS,
  sleepMinutesSchema,
  type SleepTimer,
  sleepTimerRecordSchema,
} from './SleepTimer';
import type { SleepTimerPhase, SleepTimerService, SleepTimerState } from './SleepTimerService';

const FADE_OUT_MS = 3000;
const SECOND_MS = 1000;
const SUGGESTED_DURATION_MS = 30 * MINUTE_MS;

interface Dependencies {
  appLifecycle: AppLifecycle;
  notices: NoticeService;
  playback: SleepCommands & Pick<PlaybackService, 'store' | 'pause'>;
  scheduler: Scheduler;
  settings: Pick<SettingsService, 'store'>;
  storage: StorageService;
  systemInfo: SystemInfo;
  timePicker: TimePicker;
}

export function createSleepTimerService(dependencies: Dependencies): SleepTimerService {
  const { appLifecycle, notices, playback, scheduler, settings, storage, systemInfo, timePicker } =
    dependencies;
  const store = createStore<SleepTimerState>(() => ({
    timer: null,
    mode: 'stopNow',
    phase: 'inactive',
    remainingMs: 0,
  }));
  const record = storage.defineRecord({
    name: 'sleepTimer',
    formatVersion: 1,
    schema: sleepTimerRecordSchema,
    getData: () => ({ timer: store.getState().timer, mode: store.getState().mode }),
  });

  let markRestored: () => void;
  const restoration = new Promise<void>((resolve) => (markRestored = resolve));
  /** Cancels the tick, the wait for the track's end or the fade, whichever is pending. */
  let cancelPhase: (() => void) | undefined;

  function enterPhase(phase: SleepTimerPhase, timer: SleepTimer | null, remainingMs = 0): void {
    cancelPhase?.();
    cancelPhase = undefined;
    store.setState({ phase, timer, remainingMs });
  }

  function clearTimer(): void {
    enterPhase('inactive', null);
    void record.saveData();
  }

  function fadeOut(timer: SleepTimer): void {
    enterPhase('fadingOut', timer);
    let isCancelled = false;
    cancelPhase = () => {
      isCancelled = true;
      playback.cancelFadeOut();
    };
    void playback.fadeOutAndPause(FADE_OUT_MS).then(() => {
      if (!isCancelled) clearTimer();
    });
  }

  function awaitTrackEnd(timer: SleepTimer): void {
    enterPhase('awaitingTrackEnd', timer);
    cancelPhase = playback.pauseAtTrackEnd(clearTimer);
  }

  function expireTimer(timer: SleepTimer): void {
    const { isPlayIntended, nowPlaying } = playback.store.getState();
    const isTrack = nowPlaying?.kind === 'track';
    if (timer.kind === 'trackEnd' && isTrack) return awaitTrackEnd(timer);
    if (!isPlayIntended) {
      // An explicit pause discards the resume that is pending during a call.
      playback.pause();
      return clearTimer();
    }
    if (store.getState().mode === 'afterTrack' && isTrack) awaitTrackEnd(timer);
    else fadeOut(timer);
  }

  function countDown(timer: SleepTimer): void {
    const remainingMs = timer.endsAtMs - scheduler.getTimeMs();
    if (remainingMs <= 0) return expireTimer(timer);
    enterPhase('countingDown', timer, Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
    const nextSecondMs = remainingMs % SECOND_MS || SECOND_MS;
    const delayMs = appLifecycle.isForeground() ? nextSecondMs : remainingMs;
    cancelPhase = scheduler.startTimer(delayMs, () => countDown(timer));
  }

  /** A `trackEnd` timer has no deadline. */
  function hasExpired({ kind, endsAtMs }: SleepTimer): boolean {
    return kind !== 'trackEnd' && endsAtMs <= scheduler.getTimeMs();
  }

  /** Deep sleep delays the scheduler, so a deadline can pass without its callback. */
  function isOverdue(): boolean {
    const { phase, timer } = store.getState();
    return phase === 'countingDown' && timer !== null && hasExpired(timer);
  }

  async function startTimer(
    kind: SleepTimer['kind'],
    getEndsAtMs: (nowMs: number) => number,
  ): Promise<void> {
    await restoration;
    const startedAtMs = scheduler.getTimeMs();
    countDown({ kind, startedAtMs, endsAtMs: getEndsAtMs(startedAtMs) });
    await record.saveData();
  }

  async function pickTime(): Promise<TimeOfDay | null> {
    const { translate } = settings.store.getState().translator;
    const { phase, timer } = store.getState();
    const runningEndsAtMs = phase === 'countingDown' ? timer?.endsAtMs : undefined;
    try {
      return await timePicker.pickTime({
        initialTimeMs: runningEndsAtMs ?? scheduler.getTimeMs() + SUGGESTED_DURATION_MS,
        is24Hour: systemInfo.uses24HourClock(),
        confirmLabel: translate('sleepTimer.start'),
        cancelLabel: translate('common.cancel'),
      });
    } catch {
      notices.showNotice({ messageKey: 'sleepTimer.pickerFailed', isError: true });
      return null;
    }
  }

  playback.addResumeGuard(() => !isOverdue());

  playback.store.subscribe((state, previous) => {
    const { phase, timer } = store.getState();
    // A deadline that passed while paused must not stop the playback that the user starts later.
    if (state.isPlayIntended && !previous.isPlayIntended && isOverdue()) clearTimer();
    // A station or an empty queue has no track end.
    if (timer && phase === 'awaitingTrackEnd' && state.nowPlaying?.kind !== 'track') {
      expireTimer(timer);
    }
  });

  appLifecycle.addForegroundListener(() => {
    const { phase, timer } = store.getState();
    if (timer && phase === 'countingDown') countDown(timer);
  });

  return {
    store,
    async restoreState() {
      const data = await record.readData();
      if (data) store.setState({ mode: data.mode });
      if (data?.timer && !hasExpired(data.timer)) countDown(data.timer);
      markRestored();
    },
    async startForMinutes(minutes) {
      sleepMinutesSchema.parse(minutes);
      await startTimer('minutes', (nowMs) => nowMs + minutes * MINUTE_MS);
    },
    async startForPickedTime() {
      const time = await pickTime();
      if (time) await startTimer('clockTime', (nowMs) => getNextOccurrenceMs(time, nowMs));
    },
    startForTrackEnd: () => startTimer('trackEnd', (nowMs) => nowMs),
    async setMode(mode) {
      await restoration;
      store.setState({ mode });
      await record.saveData();
    },
    async cancelTimer() {
      await restoration;
      clearTimer();
    },
  };
}
