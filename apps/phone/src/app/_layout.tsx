import { ScreenFailed } from '../shell/screen-failed';

export { RootLayout as default } from '../shell/root-layout';
export const ErrorBoundary = ScreenFailed;
export const unstable_settings = { screenErrorBoundary: ScreenFailed };
