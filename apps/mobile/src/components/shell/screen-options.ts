import type { NativeStackNavigationOptions } from 'expo-router';

import { color } from '@/constants/theme';

export const screenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: color.screen },
};

// Not a native modal, which on iOS would cover the toasts and the confirmation dialog.
export const sheetOptions: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
