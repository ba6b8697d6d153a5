import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

// No upright phone is this short without its keyboard.
const SHORT_WINDOW = 480;

/** A phone says when its keyboard is up. A browser only shrinks the window. */
export function useKeyboardUp(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return useWindowDimensions().height < SHORT_WINDOW || shown;
}
