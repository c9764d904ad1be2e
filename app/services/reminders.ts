export interface Reminders {
  requestPermission(): Promise<boolean>;
  /** Replaces the daily reminder. `time` is HH:MM in the device's time zone. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
}
