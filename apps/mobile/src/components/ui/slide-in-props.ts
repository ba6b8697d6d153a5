import type { ReactNode } from 'react';

export type SlideInProps = { distance: number; duration: number; children: ReactNode };
