/** Routes of the account screens that open both from Welcome and in the game. */
import { AccountScreen } from '../../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { ForgotPasswordScreen } from '../../screens/account/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { createLazyRoute } from '../lazyRoute';

export const ACCOUNT_SCREENS = {
  Account: createLazyRoute(() => AccountScreen),
  SignIn: createLazyRoute(() => SignInScreen),
  ForgotPassword: createLazyRoute(() => ForgotPasswordScreen),
  ResetPassword: createLazyRoute(() => ResetPasswordScreen),
  DeleteAccount: createLazyRoute(() => DeleteAccountScreen),
};
