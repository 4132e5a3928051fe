export type LearnParams = {
  Learn: undefined;
  Article: { id: string };
};
