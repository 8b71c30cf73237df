import type { TimeOfDay, TimePicker } from '../../src/platform/TimePicker';

export interface FakeTimePicker extends TimePicker {
  /** null dismisses the dialog and an Error rejects. By default, the initial time is confirmed. */
  setResult(result: TimeOfDay | Error | null): void;
}

export function createFakeTimePicker(): FakeTimePicker {
  let result: TimeOfDay | Error | null | undefined;
  return {
    setResult(nextResult) {
      result = nextResult;
    },
    async pickTime({ initialTimeMs }) {
      if (result instanceof Error) throw result;
      if (result !== undefined) return result;
      const initialTime = new Date(initialTimeMs);
      return { hour: initialTime.getHours(), minute: initialTime.getMinutes() };
    },
  };
}
