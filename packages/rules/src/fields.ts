import * as z from 'zod';

import { limits } from './limits';
import { isFarAhead } from './stamps';

// PostgreSQL stores neither NUL nor half a surrogate pair; the u flag leaves whole pairs alone.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((value) => !UNSTORABLE.test(value), 'Contains a character that cannot be saved')
    .refine(
      (value) => value.length <= max || (value.length <= 2 * max && [...value].length <= max),
      `Use at most ${max} characters`,
    );
}

function optionalText(max: number): z.ZodType<string | null, string | null | undefined> {
  return text(max)
    .nullish()
    .transform((value) => value || null);
}

export const roomNameField = text(limits.roomName).min(1, 'Enter a name');
export const personNameField = text(limits.personName).min(1, 'Enter a name');
export const descriptionField = optionalText(limits.description);
export const externalIdField = optionalText(limits.externalId);
export const notesField = optionalText(limits.notes);

export const idField = z.guid().toLowerCase();

export const dayField = z.iso.date().refine((day) => day >= '1900', 'Too far in the past');

/** Always with milliseconds, so that stamps compare correctly as strings. */
export const stampField = z.iso
  .datetime()
  .refine((stamp) => stamp >= '1900', 'Too far in the past')
  .overwrite((stamp) =>
    stamp.length === 24 || Number.isNaN(Date.parse(stamp)) ? stamp : new Date(stamp).toISOString(),
  );

export const credibleStampField = stampField.refine(
  (stamp) => !isFarAhead(stamp, Date.now()),
  `Over ${limits.yearsAhead} years ahead`,
);

export const qrTokenField = z.string().regex(/^[\w-]{22}$/, 'Must be 22 base64url characters');

export const roomForm = z.object({
  name: roomNameField,
  description: descriptionField,
});
export type RoomForm = z.output<typeof roomForm>;

export const participantForm = z.object({
  name: personNameField,
  externalId: externalIdField,
  notes: notesField,
});
export type ParticipantForm = z.output<typeof participantForm>;

/** The first thing wrong with an input, naming its field. */
export function describeInvalid(error: z.ZodError): string {
  const [issue] = error.issues;
  return `${issue.path.join('.') || 'body'}: ${issue.message}`;
}
