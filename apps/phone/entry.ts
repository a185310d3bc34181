import './src/shell/open-storage';
import './src/kit/use-browser-back';
import 'expo-router/entry';
import { sendInBackground } from './src/platform/background-sending';

// Not in a screen, since the system starts the app without any for background work.
sendInBackground();
