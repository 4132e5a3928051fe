export type ProgressParams = {
  Progress: undefined;
};
