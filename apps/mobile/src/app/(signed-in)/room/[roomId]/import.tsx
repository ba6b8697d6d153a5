import type { ReactElement } from 'react';

import { FileStep } from '@/components/import/file-step';
import { ImportOutcome } from '@/components/import/import-outcome';
import { ImportPreview } from '@/components/import/import-preview';
import { useImport } from '@/components/import/use-import';
import { useRosterDraft } from '@/components/import/use-roster-draft';
import { useRoom } from '@/components/rooms/hooks';
import { Page } from '@/components/ui/page';
import type { HeadingProps } from '@/components/ui/page-heading';

export default function ImportSheet(): ReactElement {
  const room = useRoom();
  const { draft, setDraft, reading, refusal, pickFile } = useRosterDraft();
  const [state, confirm] = useImport(room.id);
  const heading: HeadingProps = {
    overline: room.name,
    title: 'Import',
    closeTo: `/room/${room.id}`,
  };
  if (state.step === 'choosing' && draft && !reading) {
    return (
      <ImportPreview
        heading={heading}
        draft={draft}
        error={state.error}
        onChange={setDraft}
        onPickFile={pickFile}
        onConfirm={confirm}
      />
    );
  }
  return (
    <Page narrow {...heading}>
      {state.step === 'choosing' ? (
        <FileStep reading={reading} refusal={refusal} onPickFile={pickFile} />
      ) : (
        <ImportOutcome state={state} />
      )}
    </Page>
  );
}
