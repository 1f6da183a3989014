import type { Timestamp } from '@centrespot/domain/common/time';
import type { StreamEvent } from '@centrespot/domain/notifications/types';

export type PushEvent =
  /** `isDisplayed` is true when the system has shown the event's messages as a notification. */
  | (StreamEvent & { isDisplayed?: boolean })
  | { type: 'disconnected' }
  /** The user tapped a notification whose route is `path`. */
  | { type: 'opened'; path: string };

export interface PushGateway {
  /** Asks for permission. Resolves to this device's token, or to null when it is denied. */
  register(): Promise<string | null>;
  /** Delivers the signed-in user's events until the returned function is called. */
  onReceive(handler: (event: PushEvent) => void): () => void;
  /** Resolves to false where the platform has no link to its settings. */
  openSettings(): Promise<boolean>;
}

export interface NotificationContent {
  /** A notification replaces a displayed or scheduled one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface LocalReminder extends NotificationContent {
  sendAt: Timestamp;
}

export interface ReminderScheduler {
  /** Makes `reminders`, which are ordered soonest first, the only scheduled notifications. */
  replaceReminders(reminders: readonly LocalReminder[]): Promise<void>;
  /** Removes every scheduled and every displayed notification. */
  clearNotifications(): Promise<void>;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface DeviceFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Can be called once. Check `byteCount` first, because it loads the whole file into memory. */
  readBase64: () => Promise<string>;
}

/** What a client needs to reach the server as the signed-in user. */
export interface ServerConnection {
  apiUrl: string;
  /** Must stream response bodies, which React Native's global `fetch` does not. */
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  tokenStore: TokenStore;
}

export interface DeviceServices extends ServerConnection {
  /** Reports whether the device has a network, at once and on each change. */
  onNetworkChange: (listener: (isConnected: boolean) => void) => void;
  /** Hands a file to the user: the share sheet on a phone, a download in a browser. */
  saveFile: (file: DeviceFile) => Promise<void>;
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

/** The dependencies that an entry point hands to the app. */
export interface AppServices extends DeviceServices {
  pushGateway: PushGateway;
  reminderScheduler: ReminderScheduler;
}
