export type MoreParams = {
  More: undefined;
};
