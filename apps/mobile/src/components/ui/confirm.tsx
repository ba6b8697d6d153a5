import type { ReactElement, ReactNode } from 'react';
import { create } from 'zustand';

import { Dialog, type DialogButton } from './dialog';

type Wording = { title: string; message?: string; content?: ReactNode };
type Choice<Value> = Pick<DialogButton, 'label' | 'look'> & { value: Value };
type Asked = Wording & { buttons: DialogButton[]; dismiss: () => void };

const useQuestion = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** Gives the chosen value, or null if the dialog was dismissed or another took its place. */
export function askToChoose<const Value>({
  choices,
  ...wording
}: Wording & { choices: Choice<Value>[] }): Promise<Value | null> {
  return new Promise((resolve) => {
    useQuestion.getState().asked?.dismiss();
    function answer(value: Value | null): void {
      useQuestion.setState({ asked: null });
      resolve(value);
    }
    const buttons = choices.map(({ value, ...button }) => ({
      ...button,
      onPress: () => answer(value),
    }));
    useQuestion.setState({ asked: { ...wording, buttons, dismiss: () => answer(null) } });
  });
}

type Question = Wording & {
  yes: string;
  no?: string;
  destructive?: boolean;
  /** Which button is the solid one. */
  lead?: 'yes' | 'no';
};

export async function askToConfirm({
  yes,
  no = 'Cancel',
  destructive,
  lead = 'yes',
  ...wording
}: Question): Promise<boolean> {
  const yesLook = lead === 'yes' ? 'solid' : 'soft';
  const answer = await askToChoose({
    ...wording,
    choices: [
      { value: false, label: no, look: lead === 'no' ? 'solid' : 'soft' },
      { value: true, label: yes, look: destructive ? 'danger' : yesLook },
    ],
  });
  return answer === true;
}

export function ConfirmHost(): ReactElement | null {
  const asked = useQuestion((state) => state.asked);
  if (!asked) return null;
  const { content, dismiss, ...dialog } = asked;
  return (
    <Dialog {...dialog} onDismiss={dismiss}>
      {content}
    </Dialog>
  );
}
