import { dayField, monthOf, today, type Period } from '@qr-attendance/rules';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

/** The report's period. It is kept in the address too, so that a reload or a link shows the same. */
export function usePeriod(): [Period, (period: Period) => void] {
  const linked = useLocalSearchParams();
  const [first] = useState(() => {
    const { from, to } = monthOf(today());
    return {
      from: dayField.catch(from).parse(linked.from),
      to: dayField.catch(to).parse(linked.to),
    };
  });
  const [period, setPeriod] = useState(first);
  const [cameByLink] = useState('from' in linked || 'to' in linked);
  const chosen = cameByLink || period !== first;
  // A change of tab drops the address's query, so it is written again on the way back.
  useFocusEffect(useCallback(() => void (chosen && router.setParams(period)), [chosen, period]));
  return [period, setPeriod];
}
