import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/constants/theme';

import { Button } from './button';
import { MOMENT_MS, useMomentAgo } from './moment';
import { Tap } from './tap';

type Props<Subject> = {
  /** What this place in the list shows now, such as an id. Null leaves the place without a button. */
  subject: Subject | null;
  label: string;
  'aria-label'?: string;
  onPress: (subject: Subject) => void;
};

/**
 * The button of one place in a list that moves by itself. A tap acts on the subject that was here
 * a moment before the finger came down. Key the rows by position, and give them one height.
 */
export function AimedButton<Subject extends string | number>({
  subject,
  onPress,
  ...button
}: Props<Subject>): ReactElement {
  const earlier = useMomentAgo(subject);
  // What a finger is on stays until its press has arrived, which in a browser is after it lifts.
  const [held, setHeld] = useState<{ aim: Subject | null; shifting: boolean } | null>(null);
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);
  const shifting = held?.shifting ?? earlier !== subject;
  const touch = {
    onPressIn(): void {
      clearTimeout(release.current);
      setHeld({ aim: earlier, shifting });
    },
    onPressOut(): void {
      release.current = setTimeout(() => setHeld(null), MOMENT_MS);
    },
    onPress(): void {
      const aim = held ? held.aim : earlier;
      setHeld(null);
      if (aim !== null) onPress(aim);
    },
  };
  return (
    <View style={styles.place}>
      {(subject !== null || held?.shifting === false) && (
        <Button small look="bare" {...button} {...touch} />
      )}
      {shifting && <Tap aria-hidden tabIndex={-1} {...touch} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { minHeight: size.touch, minWidth: 64 },
});
