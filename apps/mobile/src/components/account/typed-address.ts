import { create } from 'zustand';

/** Carries the address between Sign in and its neighbours, without putting it in a URL. */
export const useTypedAddress = create<string>(() => '');
