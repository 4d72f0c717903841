export type { Session } from './domain/session';
export {
  useAccount,
  useAccountActions,
  useIsPremium,
  useRequireSignIn,
  useViewerId,
} from './presentation/account-hooks';
export { AccountProvider } from './presentation/session-context';
export { SignInScreen } from './presentation/sign-in/sign-in-screen';
