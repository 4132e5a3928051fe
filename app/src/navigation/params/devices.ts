export type DevicesParams = {
  Devices: undefined;
};
