import type { SafetyTarget } from '@/types/safety';

export type AccountsParamList = {
  ChangePassword: undefined;
  RecoveryCode: undefined;
  DeleteAccount: undefined;
  BlockedPeople: undefined;
  Report: SafetyTarget;
  ForgotPassword: { username: string };
  ResetPassword: { username: string; phoneE164: string };
  RecoverAccount: undefined;
};
