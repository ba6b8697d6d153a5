import { useWindowDimensions } from 'react-native';

import { size } from '@/constants/theme';

/** True where there is room for the sidebar and for tables. */
export function useWide(): boolean {
  return useWindowDimensions().width >= size.wideFrom;
}
