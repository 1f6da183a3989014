import { startApp } from '@/start-app';
import Constants from 'expo-constants';
import { createDeviceServices } from '@/platform/device-services';
import { createStandInPushGateway } from './stand-in-push-gateway';

const deviceServices = createDeviceServices(String(Constants.expoConfig?.extra?.apiUrl));

startApp({
  ...deviceServices,
  pushGateway: createStandInPushGateway(deviceServices),
  // The dev server sends each reminder over the event stream, so nothing is scheduled here.
  reminderScheduler: { replaceReminders: async () => {}, clearNotifications: async () => {} },
});
