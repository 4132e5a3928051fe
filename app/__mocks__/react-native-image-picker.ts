export const launchImageLibrary = jest.fn(async () => ({ didCancel: true }));
