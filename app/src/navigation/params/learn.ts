export type LearnParams = {
  Learn: undefined;
};
