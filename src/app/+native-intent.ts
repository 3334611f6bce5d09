import { SIGN_IN_RETURN_PATH } from '@protocol/auth';

/** The sign-in adapter consumes the provider's redirect, so the router must not navigate to it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(SIGN_IN_RETURN_PATH) ? null : path;
}
