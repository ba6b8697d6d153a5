import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { color, corner, space, tint } from '@/constants/theme';
import type { PrintDocument, Progress } from '@/lib/print/document';
import { releasePdf } from '@/lib/print/printer';
import { useComplete } from '@/lib/store/hooks';

type Props = {
  label: string;
  icon: LucideIcon;
  look?: 'solid' | 'soft';
  small?: boolean;
  /** Null while there is nothing to print. */
  build: ((progress: Progress) => Promise<PrintDocument>) | null;
  deliver: (built: PrintDocument) => Promise<void>;
  /** Above the button. */
  children?: ReactNode;
};

/** Builds a document with its progress in view, and gives up if the screen is left. */
export function PdfButton({ build, deliver, children, ...button }: Props): ReactElement {
  const [percent, setPercent] = useState<number | null>(null);
  const complete = useComplete();
  const job = useRef<AbortController>(null);
  useEffect(
    () => () => {
      job.current?.abort();
      releasePdf();
    },
    [],
  );

  function start(): void {
    if (!build) return;
    job.current = new AbortController();
    const { signal } = job.current;
    setPercent(0);
    build({ signal, onProgress: (done) => setPercent(Math.floor(done * 100)) })
      .then((built) => {
        setPercent(100);
        return signal.aborted ? undefined : deliver(built);
      })
      .catch((error: Error) => {
        if (!signal.aborted)
          showToast('The PDF could not be made', { tone: 'red', detail: error.message });
      })
      .finally(() => setPercent(null));
  }

  return (
    <View style={styles.stack}>
      {children}
      {percent !== null && (
        <View
          role="progressbar"
          aria-label="Preparing the PDF"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.progress}
        >
          <View style={styles.track}>
            <View style={[styles.filled, { width: `${percent}%` }]} />
          </View>
          <AppText kind="caption" ink="grey">{`Preparing the PDF, ${percent}%`}</AppText>
        </View>
      )}
      {!complete && (
        <AppText kind="caption" ink="amber">
          No PDF until everything has loaded
        </AppText>
      )}
      <Button {...button} disabled={!build || !complete} busy={percent !== null} onPress={start} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, gap: space.sm },
  progress: { gap: space.xs },
  track: { backgroundColor: tint.blue.wash, borderRadius: corner.round, overflow: 'hidden' },
  filled: { backgroundColor: color.brand, height: space.sm },
});
