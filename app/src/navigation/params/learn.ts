export type LearnParams = {
  Learn: undefined;
  Guide: { id: string };
  Recipe: { id: string };
  Resource: { id: string };
  TownHall: { id: string };
};
