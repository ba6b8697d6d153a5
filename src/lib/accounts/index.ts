export { confirmEmail, requestConfirmation } from './confirm-email';
export { changePassword, deleteAccount } from './manage-account';
export { limitNetwork } from './network-limits';
export { requestReset, resetPassword } from './reset-password';
export { register, signIn } from './sign-in';
export { issueToken, requireUser, revokeToken } from './tokens';
