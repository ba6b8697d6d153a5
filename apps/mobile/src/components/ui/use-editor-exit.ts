import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';

import { useBackGuard, useUnloadGuard } from './browser-manners';
import { askToConfirm } from './confirm';

type Exit = (leave: () => void) => void;

let askOpenEditor: Exit | null = null;

/**
 * For a way out that lies outside the screen, such as the sidebar. If an editor holds typed text it
 * asks first, and `leave` must then close that editor rather than open something over it.
 */
export function leaveScreen(leave: (discarding: boolean) => void): void {
  if (askOpenEditor) askOpenEditor(() => leave(true));
  else leave(false);
}

/** Asks before typed text is lost. Pass the returned function the way out once the work is saved. */
export function useEditorExit(dirty: boolean): Exit {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ leave: () => void } | null>(null);
  const unsaved = dirty && !exit;
  const showing = useIsFocused() && unsaved;

  async function askThen(leave: () => void): Promise<void> {
    const discard = await askToConfirm({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      yes: 'Discard',
      no: 'Keep editing',
      destructive: true,
    });
    if (discard) setExit({ leave });
  }

  usePreventRemove(unsaved, ({ data }) => askThen(() => navigation.dispatch(data.action)));
  useBackGuard(showing, askThen);
  useUnloadGuard(unsaved);
  const ask = useEffectEvent(askThen);
  useEffect(() => {
    if (!showing) return;
    askOpenEditor = (leave) => ask(leave);
    return () => void (askOpenEditor = null);
  }, [showing]);
  useEffect(() => exit?.leave(), [exit]);
  return (leave) => setExit({ leave });
}
