import type {
  AppServices,
  DeviceFile,
  LocalReminder,
  PickedFile,
  PushEvent,
} from '@/shared/services';
import type { FakeServer } from './fake-server';

/** The state of a phone, with the services that read and write it. */
export class FakeDevice {
  token: string | null = null;
  pushToken: string | null = 'push-token';
  reminders: readonly LocalReminder[] = [];
  pickedFile: PickedFile | null = null;
  readonly savedFiles: DeviceFile[] = [];
  readonly pushHandlers = new Set<(event: PushEvent) => void>();
  readonly openSettings = jest.fn(async () => true);

  createServices(server: FakeServer): AppServices {
    return {
      apiUrl: 'https://referees.example.org',
      fetch: server.fetch,
      onNetworkChange: (listener) => listener(true),
      saveFile: async (file) => void this.savedFiles.push(file),
      pickFile: async () => this.pickedFile,
      tokenStore: {
        getToken: async () => this.token,
        setToken: async (token) => void (this.token = token),
        deleteToken: async () => void (this.token = null),
      },
      pushGateway: {
        register: async () => this.pushToken,
        openSettings: this.openSettings,
        onReceive: (handler) => {
          this.pushHandlers.add(handler);
          return () => this.pushHandlers.delete(handler);
        },
      },
      reminderScheduler: {
        replaceReminders: async (reminders) => void (this.reminders = reminders),
        clearNotifications: async () => void (this.reminders = []),
      },
    };
  }
}
