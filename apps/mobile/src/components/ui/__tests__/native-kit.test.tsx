import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { AimedButton } from '../aimed-button';
import { Button } from '../button';
import { askToChoose, ConfirmHost } from '../confirm';
import { MOMENT_MS } from '../moment';
import { ListPage } from '../page';
import { TickRow } from '../tick-row';
import { showToast, ToastDock } from '../toast';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

const wait = (ms: number) => act(() => void jest.advanceTimersByTime(ms));
beforeEach(() => jest.advanceTimersByTime(10_000));

function touch(text: string, pageY: number) {
  fireEvent.press(screen.getByText(text), {
    nativeEvent: { pageX: 100, pageY, timestamp: Date.now() },
    currentTarget: { getBoundingClientRect: () => ({ top: pageY, bottom: pageY }) },
  });
}

test.each([60, 300])('a double tap %i ms apart is one, whatever lies under the second', (gap) => {
  const taps: string[] = [];
  render(
    <>
      <Button label="Finish" onPress={() => taps.push('Finish')} />
      {['Ana', 'Ben'].map((name) => (
        <TickRow key={name} title={name} ticked={false} onChange={() => taps.push(name)} />
      ))}
    </>,
  );
  for (const [first, second] of [
    ['Finish', 'Ana'],
    ['Ana', 'Ana'],
    ['Ana', 'Ben'],
  ]) {
    touch(first, 300);
    wait(gap);
    touch(second, 310);
    wait(MOMENT_MS);
  }
  expect(taps).toEqual(['Finish', 'Ana', 'Ana', 'Ben']);
});

test('a row that has just moved takes no tap, and one that stayed does', () => {
  const ticked = jest.fn();
  const list = (names: string[]) => (
    <ListPage
      title="Choir"
      items={names}
      keyOf={(name) => name}
      renderRow={(name) => <TickRow title={name} ticked={false} onChange={() => ticked(name)} />}
    />
  );
  render(list(['Ana', 'Dev']));
  screen.rerender(list(['Ana', 'Ben', 'Dev']));
  fireEvent.press(screen.getByText('Ben'));
  fireEvent.press(screen.getByText('Ana'));
  wait(MOMENT_MS);
  fireEvent.press(screen.getByText('Ben'));
  expect(ticked.mock.calls).toEqual([['Ana'], ['Ben']]);
});

test('a button in a moving list acts on whoever the finger was aimed at', () => {
  const undone = jest.fn();
  const place = (name: string) => <AimedButton subject={name} label="Undo" onPress={undone} />;
  const undo = () => screen.getByText('Undo');
  render(place('Ana'));
  screen.rerender(place('Ben'));
  wait(200);
  fireEvent(undo(), 'pressIn');
  wait(MOMENT_MS);
  fireEvent.press(undo());
  fireEvent.press(undo());
  expect(undone.mock.calls).toEqual([['Ana'], ['Ben']]);
});

test('a toast’s action waits to be seen, stays within reach and works once', () => {
  const onPress = jest.fn();
  render(<ToastDock />);
  act(() => showToast('Ana marked present', { action: { label: 'Undo', onPress } }));
  fireEvent.press(screen.getByText('Undo'));
  expect(onPress).not.toHaveBeenCalled();
  wait(7000);
  fireEvent.press(screen.getByText('Undo'));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Ana marked present')).toBeNull();
});

test('Back on a question is none of its choices', async () => {
  render(<ConfirmHost />);
  const choices = ['Finish', 'Go on', 'Leave'].map((label) => ({ label, value: label }));
  const answers: Promise<string | null>[] = [];
  const ask = () => act(() => void answers.push(askToChoose({ title: 'A new day', choices })));
  ask();
  fireEvent.press(screen.getByText('Go on'));
  ask();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(await Promise.all(answers)).toEqual(['Go on', null]);
});
