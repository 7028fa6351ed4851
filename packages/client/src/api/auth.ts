import { type AgeCheck, authRoutes, type Credentials, type Signup } from '@short-video/contract/auth';
import type { SendRequest } from '../send-request';

export function createAuthApi(sendRequest: SendRequest) {
  return {
    requestLoginCode: (email: string) => sendRequest(authRoutes.requestLoginCode, { body: { email } }),
    createSession: (body: Credentials) => sendRequest(authRoutes.createSession, { body }),
    deleteCurrentSession: () => sendRequest(authRoutes.deleteCurrentSession, {}),
    checkAge: (body: AgeCheck) => sendRequest(authRoutes.checkAge, { body }),
    createUser: (body: Signup) => sendRequest(authRoutes.createUser, { body }),
  };
}
