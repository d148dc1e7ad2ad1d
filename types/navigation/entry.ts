export type EntryParamList = {
  Welcome: undefined;
  SignIn: undefined;
  CreateAccount: undefined;
  InitialVerification: undefined;
  /** Verifies a number, or replaces the verified one, and returns to the previous screen. */
  VerifyPhone: undefined;
};
