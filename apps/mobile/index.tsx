import { startApp } from '@/start-app';
import { getApiUrl } from '@/platform/api-url';
import { startBackgroundWork } from '@/platform/background-work';
import { createDeviceServices } from '@/platform/device-services';
import { createPushGateway } from '@/platform/push-gateway';
import { reminderScheduler } from '@/platform/reminder-scheduler';

const deviceServices = createDeviceServices(getApiUrl());

const runtime = startApp({
  ...deviceServices,
  pushGateway: createPushGateway(deviceServices),
  reminderScheduler,
});
startBackgroundWork(runtime);
