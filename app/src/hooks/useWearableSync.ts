export const useWearableSync = (): void => undefined;
