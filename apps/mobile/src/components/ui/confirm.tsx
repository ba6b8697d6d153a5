import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { color, space } from '@/constants/theme';

import { AppText, Heading } from './app-text';
import { Button } from './button';
import { Panel } from './panel';

type Question = { title: string; message: string; yes: string; no?: string; destructive?: boolean };

const useQuestion = create<{ asked: (Question & { answer: (agreed: boolean) => void }) | null }>(
  () => ({ asked: null }),
);

/** Our own dialog, since `Alert.alert` does nothing in a browser. */
export function askToConfirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    useQuestion.getState().asked?.answer(false);
    function answer(agreed: boolean): void {
      useQuestion.setState({ asked: null });
      resolve(agreed);
    }
    useQuestion.setState({ asked: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactElement | null {
  const asked = useQuestion((state) => state.asked);
  if (!asked) return null;
  const { title, message, yes, no = 'Cancel', destructive, answer } = asked;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.scrim}>
        <Panel style={styles.dialog}>
          <Heading>{title}</Heading>
          <AppText ink="grey">{message}</AppText>
          <View style={styles.buttons}>
            <Button look="soft" label={no} onPress={() => answer(false)} style={styles.button} />
            <Button
              look={destructive ? 'danger' : 'solid'}
              label={yes}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </View>
        </Panel>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    backgroundColor: color.scrim,
    flex: 1,
    justifyContent: 'center',
    padding: space.xl,
  },
  dialog: { maxWidth: 420, padding: space.xl, width: '100%' },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
