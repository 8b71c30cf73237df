/** A time on the local 24-hour clock. */
export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface TimePickerOptions {
  initialTimeMs: number;
  is24Hour: boolean;
  confirmLabel: string;
  cancelLabel: string;
}

export interface TimePicker {
  /** Opens the system's time dialog. Resolves to null when the user dismisses it. */
  pickTime(options: TimePickerOptions): Promise<TimeOfDay | null>;
}
