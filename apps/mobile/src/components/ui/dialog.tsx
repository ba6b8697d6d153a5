import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { color, space } from '@/constants/theme';

import { AppText, Heading } from './app-text';
import { useBackGuard } from './browser-manners';
import { Button, type ButtonProps } from './button';
import { Panel } from './panel';

export type DialogButton = Pick<ButtonProps, 'label' | 'look' | 'disabled' | 'busy' | 'onPress'>;

type Props = {
  title: string;
  message?: string;
  /** One or two stand side by side, and three above each other. */
  buttons: DialogButton[];
  /** Escape, or Back. */
  onDismiss: () => void;
  /** Scrolls between the title and the buttons. */
  children?: ReactNode;
};

/** Open while it is mounted. Our own, since `Alert.alert` does nothing in a browser. */
export function Dialog({ title, message, buttons, onDismiss, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  useBackGuard(true, onDismiss);
  const sideBySide = buttons.length < 3;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Panel
          style={[styles.dialog, { marginTop: top + space.xl, marginBottom: bottom + space.xl }]}
        >
          <Heading>{title}</Heading>
          <ScrollView
            tabIndex={children ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {message ? <AppText ink="grey">{message}</AppText> : null}
            {children}
          </ScrollView>
          <View style={[styles.buttons, sideBySide && styles.sideBySide]}>
            {buttons.map((button, place) => (
              <Button key={place} look="soft" {...button} style={sideBySide && styles.shared} />
            ))}
          </View>
        </Panel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    backgroundColor: color.scrim,
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  dialog: { flexShrink: 1, maxWidth: 420, padding: space.xl, width: '100%' },
  content: { gap: space.md },
  buttons: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
  shared: { flexGrow: 1, flexShrink: 1, minWidth: '35%' },
});
