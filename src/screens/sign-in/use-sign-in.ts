import type { IdentityProvider } from '@protocol/auth';
import { ERRORS, matchesError } from '@protocol/errors';
import { useEffect, useRef, useState } from 'react';
import { prepareSignInAttempt, type SignInAttempt } from '@/lib/auth/sign-in';
import { useServices } from '@/state/services';
import { completeSignIn } from '@/state/session/startup';

interface SignInControls {
  signIn(provider: IdentityProvider): Promise<void>;
  isBusy: boolean;
  errorMessage: string | null;
}

export function useSignIn(): SignInControls {
  const services = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const preparedAttempt = useRef<Promise<SignInAttempt | null>>(null);

  useEffect(() => {
    // If this fails, the tap prepares again and reports the failure.
    if (!isBusy)
      preparedAttempt.current = prepareSignInAttempt(services.serverUrl, services.signIn).catch(() => null);
  }, [isBusy, services]);

  async function runAttempt(provider: IdentityProvider): Promise<void> {
    const attemptSignIn =
      (await preparedAttempt.current) ?? (await prepareSignInAttempt(services.serverUrl, services.signIn));
    const result = await attemptSignIn(provider);
    if (result) await completeSignIn(services, result);
  }

  async function signIn(provider: IdentityProvider): Promise<void> {
    setErrorMessage(null);
    setIsBusy(true);
    await runAttempt(provider).catch((error: unknown) => {
      setErrorMessage(
        matchesError(error, ERRORS.accountSuspended) ? error.message : ERRORS.signInFailed.message,
      );
    });
    setIsBusy(false);
  }

  return { signIn, isBusy, errorMessage };
}
