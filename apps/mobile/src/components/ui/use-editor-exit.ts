import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { askToConfirm } from './confirm';

/** Asks before typed text is lost. Pass the returned function the way out once the work is saved. */
export function useEditorExit(dirty: boolean): (leave: () => void) => void {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ leave: () => void } | null>(null);
  usePreventRemove(dirty && !exit, async ({ data }) => {
    const discard = await askToConfirm({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      yes: 'Discard',
      no: 'Keep editing',
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
  useEffect(() => exit?.leave(), [exit]);
  return (leave) => setExit({ leave });
}
