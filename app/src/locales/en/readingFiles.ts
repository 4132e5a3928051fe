export const readingFiles = {} as const;
