/** Text limits count Unicode code points, as the server does. */
export const LIMITS = {
  displayNameLength: 40,
  passwordMinLength: 10,
  passwordMaxLength: 128,
  positiveTextLength: 500,
  stressorCount: 20,
  stressorLength: 60,
  noteTitleLength: 120,
  noteBodyLength: 10_000,
  recordingSeconds: 300,
  habitCount: 200,
  habitNameLength: 60,
  importFileBytes: 50 * 1024 * 1024,
} as const;
