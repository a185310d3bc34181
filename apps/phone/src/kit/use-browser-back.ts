/** On a phone, `Modal` and the navigator hear the back button themselves. */
export function useBrowserBack(_onBack: (() => void) | undefined): void {}
