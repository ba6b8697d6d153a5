import type { Participant } from '@qr-attendance/rules';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { StatusLabel } from '@/components/ui/status-label';
import { TickRow } from '@/components/ui/tick-row';

type Props = {
  person: Participant;
  /** Makes the row a checkbox. */
  tick?: { ticked: boolean; onChange: (ticked: boolean) => void };
};

export function CardRow({ person, tick }: Props): ReactElement {
  const row = {
    title: person.name,
    caption: person.externalId,
    children: !person.active && <StatusLabel tone="grey" label="Inactive" />,
  };
  return tick ? <TickRow {...row} {...tick} /> : <Row {...row} />;
}
