export type AccountParams = {
  SignIn: undefined;
  SignInAgain: undefined;
  RefusedChanges: undefined;
};
