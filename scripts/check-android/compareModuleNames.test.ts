import { compareModuleNames } from './compareModuleNames';

const KOTLIN = `
Name("Clock")
Events("onTick")
OnCreate { sendEvent("onTick") }
Function("getTime") { readTime() }
AsyncFunction("setAlarm") Coroutine { timeMs: Long, labels: Map<String, String> -> }
AsyncFunction("listAlarms").Coroutine<List<String>> { alarms.map { alarm -> alarm.label } }
`;

const TYPESCRIPT = `
type ClockEvents = { onTick: () => void };
declare class NativeClock extends NativeModule<ClockEvents> {
  getTime(): number;
  setAlarm(timeMs: number, labels: Record<string, string>): Promise<void>;
  listAlarms(): Promise<string[]>;
}
requireNativeModule<NativeClock>('Clock');
`;

function compareWithKotlin(text) {
  return compareModuleNames(
    [{ filePath: 'Clock.kt', text }],
    [{ filePath: 'clock.ts', text: TYPESCRIPT }],
  );
}

test('matching declarations have no problems', () => {
  expect(compareWithKotlin(KOTLIN)).toEqual([]);
});

test.each([
  ['module name', 'Name("Clock")', 'Name("Timer")', '"Timer" is in a Kotlin Name()'],
  ['function name', '"getTime"', '"getTimeMs"', '"getTime(0 parameters)" is in clock.ts'],
  ['function kind', 'Function("getTime")', 'AsyncFunction("getTime")', '"async getTime(0'],
  ['parameter count', 'timeMs: Long, ', '', '"async setAlarm(1 parameters)" is in Clock.kt'],
  ['declared event', 'Events("onTick")', 'Events("onTock")', '"event onTick" is in clock.ts'],
  ['sent event', 'sendEvent("onTick")', 'sendEvent("onTock")', '"onTock" is in Clock.kt'],
])('a different %s is reported', (_, original, replacement, expectedMessage) => {
  const problems = compareWithKotlin(KOTLIN.replace(original, replacement));

  expect(problems).toContainEqual(expect.stringContaining(expectedMessage));
});
