export const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
  PROVISIONAL: 2,
};

export const AndroidForegroundServiceType = {
  FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: 2,
  FOREGROUND_SERVICE_TYPE_MICROPHONE: 128,
};

export default {
  registerForegroundService: jest.fn(),
  stopForegroundService: jest.fn(async () => {}),
  requestPermission: jest.fn(async () => ({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  })),
  createChannel: jest.fn(async ({ id }) => id),
  displayNotification: jest.fn(async () => {}),
};
