const MB = 1024 * 1024;

export const LIMITS = {
  jsonBodyBytes: 5 * MB,
  writesPerSync: 1000,
  /** Of a patient's record as JSON. A sensor's day with a value every five seconds takes under half. */
  recordCharacters: 250_000,
  photoBytes: 10 * MB,
  pdfBytes: 50 * MB,
  videoBytes: 1024 * MB,
  meterFileBytes: 50 * MB,
  mediaBytesPerPatient: 50 * 1024 * MB,
  rangeYears: 25,
  activeTasks: 200,
  /** A change on every day for 27 years. */
  versionsPerTask: 10_000,
  laterVersionsPerChange: 1000,
  videoSeconds: 180,
  firstDate: '2000-01-01',
  lastDate: '2100-12-31',
} as const;
