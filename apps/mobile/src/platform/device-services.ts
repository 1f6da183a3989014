import NetInfo from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';
import type { DeviceServices } from '@/shared/services';
import { pickFile } from './pick-file';
import { saveFile } from './save-file';
import { tokenStore } from './token-store';

function onNetworkChange(listener: (isConnected: boolean) => void): void {
  // The default reachability probe calls a third party. Failed API requests serve that purpose.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

/** Returns the services that do not depend on notifications. */
export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    apiUrl,
    // A browser's `fetch` throws when it is called as a method of another object.
    fetch: (url, init) => fetch(url, init),
    tokenStore,
    onNetworkChange,
    saveFile,
    pickFile,
  };
}
