import { standardNetwork, systemClock, type DeviceStorage, type Platform, type Vault } from '@guestlist/client';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { sqliteStorage } from './sqlite-storage';

// Left on, this would ask an address of Google's whether the internet works.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const storage: DeviceStorage = sqliteStorage('guestlist.sqlite');
export const defaultServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const canChooseServer: boolean = true;

/** Each server has its own entry, so that its tokens are never sent to another. */
function secureVault(serverUrl: string): Vault {
  const key = `session.${serverUrl.replace(/[^a-z0-9.-]/gi, (character) => `_${character.charCodeAt(0)}_`)}`;
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    get: () => SecureStore.getItemAsync(key, options),
    set: (value) =>
      value === null ? SecureStore.deleteItemAsync(key, options) : SecureStore.setItemAsync(key, value, options),
  };
}

function onReconnect(listener: () => void): () => void {
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => isConnected && listener());
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopNetwork();
    foreground.remove();
  };
}

export function platformFor(serverUrl: string): Platform {
  const network = standardNetwork(onReconnect);
  return { storage, vault: secureVault(serverUrl), network, clock: systemClock, newId: randomUUID };
}
