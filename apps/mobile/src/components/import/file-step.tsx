import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { MessagePanel } from '@/components/ui/panel';

import { useImportBlocker } from './use-import-blocker';

type Props = { reading: boolean; refusal: string | null; onPickFile: () => void };

export function FileStep({ reading, refusal, onPickFile }: Props): ReactElement {
  const blocker = useImportBlocker();
  if (reading) return <MessagePanel title="Reading the file" />;
  return (
    <>
      {blocker && <Notice role="alert" tone="amber" title={blocker} />}
      {refusal && <Notice role="alert" tone="red" title={refusal} />}
      <MessagePanel
        icon={FileUp}
        ink="blue"
        title="Add participants from a spreadsheet"
        hint="A UTF-8 CSV or an XLSX file, with up to 5,000 rows. Only names and IDs leave this device, after you have checked them."
      >
        <Button label="Choose file" onPress={onPickFile} />
      </MessagePanel>
    </>
  );
}
