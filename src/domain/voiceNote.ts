import { z } from 'zod';

/** The body of a note that has a recording and no typed text. */
export const VOICE_NOTE_BODY = 'Voice note';

export const voiceNoteSchema = z.object({ audioKey: z.string(), audioSeconds: z.number() });

export type VoiceNote = z.infer<typeof voiceNoteSchema>;

/** Formats the whole seconds of `seconds` as m:ss. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
