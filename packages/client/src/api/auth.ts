import { type AgeCheck, authRoutes, type Credentials, type EmailCode, type Signup } from '@short-video/contract/auth';
import type { PageQueryInput } from '@short-video/contract/pagination';
import type { SendRequest } from '../send-request';

export function createAuthApi(sendRequest: SendRequest) {
  return {
    requestLoginCode: (email: string) => sendRequest(authRoutes.requestLoginCode, { body: { email } }),
    createSession: (body: Credentials) => sendRequest(authRoutes.createSession, { body }),
    deleteCurrentSession: () => sendRequest(authRoutes.deleteCurrentSession, {}),
    listDevices: (query: PageQueryInput = {}) => sendRequest(authRoutes.listDevices, { query }),
    deleteSession: (id: string) => sendRequest(authRoutes.deleteSession, { params: { id } }),
    requestReauthenticationCode: () => sendRequest(authRoutes.requestReauthenticationCode, {}),
    reauthenticateSession: (code: string) => sendRequest(authRoutes.reauthenticateSession, { body: { code } }),
    requestEmailChange: (email: string) => sendRequest(authRoutes.requestEmailChange, { body: { email } }),
    changeEmail: (body: EmailCode) => sendRequest(authRoutes.changeEmail, { body }),
    checkAge: (body: AgeCheck) => sendRequest(authRoutes.checkAge, { body }),
    createUser: (body: Signup) => sendRequest(authRoutes.createUser, { body }),
  };
}
