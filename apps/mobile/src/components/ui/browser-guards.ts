// A phone needs neither: the navigator and `Modal` hear its Back, and it has no reload.

/** While `active`, the browser's Back stays on the screen and calls `onBack`, which may `goOn`. */
export function useBackGuard(_active: boolean, _onBack: (goOn: () => void) => void): void {}

/** While `active`, the browser asks before it reloads or closes the page. */
export function useUnloadGuard(_active: boolean): void {}
