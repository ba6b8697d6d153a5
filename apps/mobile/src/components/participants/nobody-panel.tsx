import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { MessagePanel } from '@/components/ui/panel';

/** Stands in for a list of people that has no rows. */
export function NobodyPanel({ roomIsEmpty }: { roomIsEmpty: boolean }): ReactElement {
  return roomIsEmpty ? (
    <MessagePanel
      icon={Users}
      title="No participants yet"
      hint="Add them one at a time, or from a spreadsheet."
    />
  ) : (
    <MessagePanel icon={SearchX} title="Nobody here" hint="Try another search or filter." />
  );
}
