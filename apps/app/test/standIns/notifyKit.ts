export const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
  PROVISIONAL: 2,
};

export default {
  requestPermission: jest.fn(async () => ({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  })),
  createChannel: jest.fn(async ({ id }) => id),
  displayNotification: jest.fn(async () => {}),
};
