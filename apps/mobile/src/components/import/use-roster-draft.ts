import { useState } from 'react';

import type { Mapping } from '@/lib/roster/entries';
import { guessMapping, guessSheet } from '@/lib/roster/mapping';
import { pickRosterFile, type RosterFile } from '@/lib/roster/pick-file';
import { RosterRefusal, type Sheet } from '@/lib/roster/sheet';

/** The picked file and what the organizer has made of it so far. */
export type RosterDraft = {
  file: RosterFile;
  sheet: Sheet;
  mapping: Mapping;
  ticks: ReadonlyMap<number, boolean>;
};

export function draftOf(file: RosterFile, sheet: Sheet): RosterDraft {
  return { file, sheet, mapping: guessMapping(sheet), ticks: new Map() };
}

type DraftState = {
  draft: RosterDraft | null;
  setDraft: (draft: RosterDraft) => void;
  reading: boolean;
  refusal: string | null;
  pickFile: () => void;
};

export function useRosterDraft(): DraftState {
  const [draft, setDraft] = useState<RosterDraft | null>(null);
  const [reading, setReading] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);

  function pickFile(): void {
    pickRosterFile(() => setReading(true))
      .then((file) => {
        if (!file) return;
        setDraft(draftOf(file, guessSheet(file.sheets)));
        setRefusal(null);
      })
      .catch((error: unknown) => {
        setDraft(null);
        setRefusal(
          error instanceof RosterRefusal
            ? error.message
            : 'This file could not be opened. Save a copy on this device and choose that.',
        );
      })
      .finally(() => setReading(false));
  }

  return { draft, setDraft, reading, refusal, pickFile };
}
