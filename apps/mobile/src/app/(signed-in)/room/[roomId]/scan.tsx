import { dayField, today } from '@qr-attendance/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Scanner } from '@/components/scanner/scanner';

export default function ScanScreen(): ReactElement {
  const asked = dayField.safeParse(useLocalSearchParams().date).data;
  // Fixed when the screen opens: a roll call that runs past midnight keeps its date.
  const [openedOn] = useState(today);
  const date = asked && asked <= today() ? asked : openedOn;
  return <Scanner date={date} onDate={(picked) => router.setParams({ date: picked })} />;
}
