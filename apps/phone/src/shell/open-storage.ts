import { storage } from '../platform/device';

// Any read opens the database, which the device then does while the rest of the app starts.
storage.read('app-preferences').catch(() => undefined);
