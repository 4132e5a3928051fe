export const useUploadQueue = (): void => undefined;
