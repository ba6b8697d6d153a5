import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { create } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { MessagePanel } from '@/components/ui/panel';
import { useSyncStatus } from '@/lib/sync/hooks';
import type { SyncStatus } from '@/lib/sync/sync-status';

import { LINK_LOOKS } from './link-look';
import { RetryButton } from './retry-button';

const COULD_NOT_LOAD = 'Could not load';

// While a panel is in view, the banner would only repeat it.
const usePanelsInView = create(() => 0);

const reasonOf = ({ link, advice, brief }: SyncStatus): string =>
  (link === 'failing' && advice ? advice : brief).replace(/\.?$/, '.');

/** In place of an empty list, while this device may not hold all of it. */
export function IncompletePanel(): ReactElement {
  const status = useSyncStatus();
  useFocusEffect(
    useCallback(() => {
      usePanelsInView.setState((count) => count + 1);
      return () => usePanelsInView.setState((count) => count - 1);
    }, []),
  );
  if (status.link === 'loading') return <MessagePanel title={status.sentence} />;
  return (
    <MessagePanel
      icon={CloudAlert}
      ink="amber"
      title={COULD_NOT_LOAD}
      hint={`${reasonOf(status)} What this device holds is incomplete.`}
    >
      <RetryButton />
    </MessagePanel>
  );
}

export function IncompleteBanner({ status }: { status: SyncStatus }): ReactElement | null {
  if (usePanelsInView() > 0) return null;
  const detail = 'What you see is incomplete.';
  if (status.link === 'loading')
    return <Notice {...LINK_LOOKS.loading} title={status.sentence} detail={detail} />;
  return (
    <Notice {...LINK_LOOKS.failing} title={COULD_NOT_LOAD} detail={`${reasonOf(status)} ${detail}`}>
      <RetryButton small look="bare" />
    </Notice>
  );
}
