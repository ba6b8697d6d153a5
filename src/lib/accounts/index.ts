export { confirmEmailChange, requestEmailChange } from './change-email';
export { confirmEmail, requestConfirmation } from './confirm-email';
export { changePassword, deleteAccount } from './manage-account';
export { limitNetwork } from './network-limits';
export { purgeExpired } from './purge';
export { requestReset, resetPassword } from './reset-password';
export { register, signIn } from './sign-in';
export { issueToken, requireUser, revokeToken } from './tokens';
export { accountStatus } from './users';
