export type SettingsParams = {
  Settings: undefined;
  TimeZone: undefined;
};
