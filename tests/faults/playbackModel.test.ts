import fc from 'fast-check';

import { ACTIONS } from './playbackActions';
import { expectInvariants } from './playbackInvariants';
import { createWorld } from './playbackWorld';

const COMMAND_COUNT = Number(process.env.FAULT_COMMAND_COUNT ?? 3000);
const SEED = Number(process.env.FAULT_SEED ?? 1);
/** Shrinking a long run can take many minutes; the smallest failure so far is reported. */
const SHRINK_TIMEOUT_MS = 60_000;
const MAX_EVENT_DELAY_MS = 400;
const MAX_EVENT_REPEAT_COUNT = 3;
/** Drawn more often, so that most faults arrive during playback. */
const FAVOURED_NAMES = ['play', 'playTracks', 'playStations', 'endCall', 'mount', 'seekNearEnd'];

const commands = fc.record({
  name: fc.noBias(fc.constantFrom(...Object.keys(ACTIONS), ...FAVOURED_NAMES, ...FAVOURED_NAMES)),
  seed: fc.noBias(fc.nat(9999)),
  /** Lets the next command arrive at any point of the native calls that this one starts. */
  microtaskCount: fc.nat(60),
});

const steps = fc.record({
  commands: fc.array(commands, { minLength: 1, maxLength: 4 }),
  eventDelayMs: fc.constantFrom(0, 0, 30, MAX_EVENT_DELAY_MS),
  eventRepeatCount: fc.integer({ min: 1, max: MAX_EVENT_REPEAT_COUNT }),
  bufferingMs: fc.constantFrom(0, 0, 80, 3000),
  waitMs: fc.constantFrom(0, 100, 700, 2500, 11_000, 61_000),
  shouldAwaitLoading: fc.boolean(),
});

async function runStep(world, step) {
  for (const { name, seed, microtaskCount } of step.commands) {
    world.app.player.setStatusEventFault({
      delayMs: step.eventDelayMs,
      repeatCount: step.eventRepeatCount,
    });
    world.app.player.setBufferingMs(step.bufferingMs);
    await ACTIONS[name](world, seed);
    for (let count = 0; count < microtaskCount; count += 1) await Promise.resolve();
  }
  await world.app.advanceTime(step.waitMs);
  world.app.player.setStatusEventFault({ delayMs: 0, repeatCount: 1 });
  await world.app.advanceTime(step.eventDelayMs * step.eventRepeatCount + 100);
  await expectInvariants(world, step);
}

const originalRandom = Math.random;
afterAll(() => (Math.random = originalRandom));

test(
  'random commands and faults keep every playback invariant',
  async () => {
    let commandCount = 0;
    const runs = fc.noBias(fc.array(steps, { maxLength: 60, size: 'max' }));
    const property = fc.asyncProperty(
      runs,
      fc.noShrink(fc.nat()),
      async (runSteps, shuffleSeed) => {
        const randomValues = fc.sample(fc.noBias(fc.nat(999)), { seed: shuffleSeed, numRuns: 97 });
        let drawCount = 0;
        Math.random = () => randomValues[drawCount++ % randomValues.length] / 1000;
        const world = await createWorld();
        for (const step of runSteps) {
          await runStep(world, step);
          commandCount += step.commands.length;
        }
      },
    );

    for (let seed = SEED; commandCount < COMMAND_COUNT; seed += 1) {
      await fc.assert(property, { seed, numRuns: 10, interruptAfterTimeLimit: SHRINK_TIMEOUT_MS });
    }
  },
  Math.max(120_000, COMMAND_COUNT * 20),
);
