import { failureOf } from './failure';

/** Runs `call`, and again after each 401 for which the user signs in. */
export async function retryAfterSignIn<Result>(
  signIn: () => Promise<boolean>,
  call: () => Promise<Result>,
): Promise<Result | 'cancelled'> {
  try {
    return await call();
  } catch (error) {
    if (failureOf(error).kind !== 'unauthorized') throw error;
    return (await signIn()) ? retryAfterSignIn(signIn, call) : 'cancelled';
  }
}
