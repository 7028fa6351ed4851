import { authRoutes } from '@short-video/contract/auth';
import { serverConfigRoutes } from '@short-video/contract/server-config';
import type { AccessRow } from '../access-row';

const expectForEveryCaller = (status: number) => ({ anonymous: status, unrelated: status, blocked: status });
const signup = {
  signupToken: 'unknown',
  birthDate: '2000-01-01',
  handle: 'abc',
  name: 'A',
  countryCode: 'US',
  termsAccepted: true,
};

async function requestOwnerSession({ owner }) {
  const { items } = await owner.api.listDevices();
  return { params: { id: items[0].id } };
}

const requestOwnerEmail = ({ owner }) => ({ body: { email: owner.email, code: '123456' } });

export const rows: AccessRow[] = [
  { route: serverConfigRoutes.getServerConfig, ...expectForEveryCaller(200) },
  {
    route: authRoutes.requestLoginCode,
    createRequest: ({ owner }) => ({ body: { email: owner.email } }),
    ...expectForEveryCaller(204),
  },
  {
    route: authRoutes.createSession,
    createRequest: ({ owner }) => ({ body: { email: owner.email, code: '123456' } }),
    ...expectForEveryCaller(401),
  },
  { route: authRoutes.checkAge, createRequest: () => ({ body: signup }), ...expectForEveryCaller(401) },
  { route: authRoutes.createUser, createRequest: () => ({ body: signup }), ...expectForEveryCaller(401) },
  { route: authRoutes.deleteCurrentSession, unrelated: 204, blocked: 204 },
  { route: authRoutes.listDevices, unrelated: 200, blocked: 200 },
  { route: authRoutes.deleteSession, createRequest: requestOwnerSession, unrelated: 204, blocked: 204 },
  { route: authRoutes.requestReauthenticationCode, unrelated: 204, blocked: 204 },
  {
    route: authRoutes.reauthenticateSession,
    createRequest: () => ({ body: { code: '123456' } }),
    unrelated: 401,
    blocked: 401,
  },
  { route: authRoutes.requestEmailChange, createRequest: requestOwnerEmail, unrelated: 204, blocked: 204 },
  { route: authRoutes.changeEmail, createRequest: requestOwnerEmail, unrelated: 401, blocked: 401 },
];
