import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createFakeAudioEffects,
  type FakeAudioEffects,
} from '../../../../dev/fakes/createFakeAudioEffects';
import {
  createFakeKeyValueStore,
  type FakeKeyValueStore,
} from '../../../../dev/fakes/createFakeKeyValueStore';
import { createFakeScheduler } from '../../../../dev/fakes/createFakeScheduler';
import { createNoticeService, type NoticeService } from '../../notices/createNoticeService';
import type { PlaybackState } from '../../playback/PlaybackService';
import { createStorageService } from '../../storage/createStorageService';
import { createEffectsService } from '../createEffectsService';
import type { EffectsService } from '../EffectsService';

export const AUDIO_SESSION_ID = 7;

interface FixtureOptions {
  audioEffects?: FakeAudioEffects;
  getAudioSessionId?: () => Promise<number>;
  keyValueStore?: FakeKeyValueStore;
}

interface EffectsFixture extends Required<FixtureOptions> {
  effects: EffectsService;
  notices: NoticeService;
  playbackStore: StoreApi<PlaybackState>;
  settlePromises(): Promise<void>;
}

/** Returns a restored service. Pass the `keyValueStore` of an earlier fixture for a restart. */
export async function createEffectsFixture({
  audioEffects = createFakeAudioEffects(),
  getAudioSessionId = async () => AUDIO_SESSION_ID,
  keyValueStore = createFakeKeyValueStore(),
}: FixtureOptions = {}): Promise<EffectsFixture> {
  const scheduler = createFakeScheduler();
  const notices = createNoticeService();
  const playbackStore = createStore(() => ({ status: 'paused' }) as PlaybackState);
  const effects = createEffectsService({
    audioEffects,
    notices,
    audioPlayer: { getAudioSessionId },
    playback: { store: playbackStore },
    storage: createStorageService({ keyValueStore, scheduler, notices }),
  });
  const settlePromises = (): Promise<void> => scheduler.advanceTime(0);
  await effects.restoreState();
  await settlePromises();
  return {
    audioEffects,
    effects,
    getAudioSessionId,
    keyValueStore,
    notices,
    playbackStore,
    settlePromises,
  };
}
