import { APP_NAME, createAppUrl } from '@short-video/contract/app-links';
import { authRoutes, tokenSchema } from '@short-video/contract/auth';
import type { FastifyInstance } from 'fastify';
import { html, sendHtmlPage } from '../../infra/http/html-page';
import { handleRoute } from '../../infra/http/route-handler';
import { changeEmail, requestEmailChange } from './email-change.service';
import { sendLoginCode } from './login-codes.service';
import { reauthenticateSession, sendReauthenticationCode } from './reauthentication.service';
import { listDevices, revokeSession } from './sessions.service';
import { signIn } from './sign-in.service';
import { checkAge, completeSignup } from './signups.service';

export const authHandlers = [
  handleRoute(authRoutes.requestLoginCode, (context, { body }) => sendLoginCode(context, body.email)),
  handleRoute(authRoutes.createSession, (context, { body }) => signIn(context, body)),
  handleRoute(authRoutes.deleteCurrentSession, (context, { viewerId, sessionId }) =>
    revokeSession(context, { userId: viewerId, sessionId }),
  ),
  handleRoute(authRoutes.listDevices, (context, { viewerId, sessionId, query }) =>
    listDevices(context, { userId: viewerId, sessionId, query }),
  ),
  handleRoute(authRoutes.deleteSession, (context, { viewerId, params }) =>
    revokeSession(context, { userId: viewerId, sessionId: params.id }),
  ),
  handleRoute(authRoutes.requestReauthenticationCode, (context, { viewerId, sessionId }) =>
    sendReauthenticationCode(context, { userId: viewerId, sessionId }),
  ),
  handleRoute(authRoutes.reauthenticateSession, (context, { viewerId, sessionId, body }) =>
    reauthenticateSession(context, { userId: viewerId, sessionId, ...body }),
  ),
  handleRoute(authRoutes.requestEmailChange, (context, { viewerId, sessionId, body }) =>
    requestEmailChange(context, { userId: viewerId, sessionId, ...body }),
  ),
  handleRoute(authRoutes.changeEmail, (context, { viewerId, sessionId, body }) =>
    changeEmail(context, { userId: viewerId, sessionId, ...body }),
  ),
  handleRoute(authRoutes.checkAge, (context, { body }) => checkAge(context, body)),
  handleRoute(authRoutes.createUser, (context, { body }) => completeSignup(context, body)),
];

/** The page consumes nothing, because mail scanners open links. The app redeems the token. */
export function registerLoginLinkPage(app: FastifyInstance): void {
  app.get<{ Params: { token: string } }>('/login/:token', (request, reply) => {
    const appUrl = createAppUrl(`/login/${tokenSchema.parse(request.params.token)}`);
    return sendHtmlPage(reply, {
      title: 'Sign in',
      head: html`<meta http-equiv="refresh" content="0; url=${appUrl}" />`,
      body: html`<h1>Sign in to ${APP_NAME}</h1>
        <p>Open this link on your phone, or type the code from the email into the app.</p>
        <a class="button" href="${appUrl}">Open the app</a>`,
    });
  });
}
