import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement, ReactNode } from 'react';

import { Row } from './row';

type Props = {
  title: string;
  caption?: string | null;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
  children?: ReactNode;
};

/** A row that is a checkbox. */
export function TickRow({ ticked, onChange, ...row }: Props): ReactElement {
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={ticked}
      icon={ticked ? SquareCheck : Square}
      onPress={() => onChange(!ticked)}
    />
  );
}
