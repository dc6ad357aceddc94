import {
  generatedApi,
  type CodeVerification,
  type Credentials,
} from '../../services/api/generated';
import type { StartSessionOptions } from '../../store/session/thunks';
import { useSession } from './useSession';

interface Authentication {
  signIn: (credentials: Credentials) => Promise<void>;
  signUp: (credentials: Credentials) => Promise<void>;
  verifyCode: (verification: CodeVerification, options: StartSessionOptions) => Promise<void>;
}

/** Each function starts a session, or rejects with an ApiError. */
export function useAuthentication(): Authentication {
  const { startSession } = useSession();
  const [sendSignIn] = generatedApi.endpoints.signIn.useMutation();
  const [sendSignUp] = generatedApi.endpoints.signUp.useMutation();
  const [sendVerification] = generatedApi.endpoints.verifyCode.useMutation();
  return {
    signIn: async credentials => startSession(await sendSignIn({ credentials }).unwrap()),
    signUp: async credentials => startSession(await sendSignUp({ credentials }).unwrap()),
    verifyCode: async (codeVerification, options) =>
      startSession(await sendVerification({ codeVerification }).unwrap(), options),
  };
}
