export type SettingsParams = {
  Settings: undefined;
  Passkeys: undefined;
  TimeZone: undefined;
};
