/** What a phone keeps while the app is closed. Files are bytes by URI. */
export interface Kept {
  storage: Record<string, string>;
  secret: string | null;
  files: Record<string, number[]>;
  alarms: Record<string, { notification: { id: string }; at: number }>;
}

export interface Reply {
  status: number;
  headers: [string, string][];
  body: number[];
}

/** All that one start of the app is given. It is plain data, since Hermes cannot reach the host. */
export interface Scene {
  platform: 'android' | 'ios';
  /** Whether the patient opens the app, or a reminder's button starts it. */
  start: 'icon' | 'reminder';
  now: number;
  kept: Kept;
  /** The real server's answers to GET, by path. Every other call fails, as when offline. */
  replies: Record<string, Reply>;
  workbook: number[];
  /** Metro's number for each of the app's files, by its path below app/src. */
  moduleIds: Record<string, number>;
}

/** The last line that a start prints. */
export interface Outcome {
  faults: string[];
  screens: string[];
  kept: Kept;
}
