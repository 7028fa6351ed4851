import { randomUUID } from 'node:crypto';
import { walletRoutes } from '@short-video/contract/wallet';
import { createCallbackRequest } from '../../dev/fakes/fake-payment-gateway';
import { createApi, signUpUser } from '../../dev/signed-in-user';
import { findFreePort } from '../../dev/free-port';
import { createTemporaryEnvironment } from '../../dev/temporary-server';
import { startJanus } from '../../dev/webrtc/media-servers';
import { createHandle } from '../factories/users';
import { startSmtpServer } from '../operations/smtp-server';
import { startS3Server, startStorageProxy } from './s3-server';
import { addCleanup, openContext, startNginx, startPostgres, startRedis, startServerProcess } from './services';

async function startRestartableJanus() {
  let janus = await startJanus();
  addCleanup(() => janus.stopJanus());
  return {
    environment: janus.environment,
    stop: () => janus.stopJanus(),
    start: async () => void (janus = await startJanus({ port: janus.port })),
  };
}

/** Two API servers behind nginx and one worker, with every service that production can use. */
export async function startCluster() {
  const janus = await startRestartableJanus();
  const [postgres, redis, smtp, s3Settings] = await Promise.all([
    startPostgres(),
    startRedis(),
    startSmtpServer(),
    startS3Server(),
  ]);
  addCleanup(smtp.stop);
  const storageProxy = await startStorageProxy(s3Settings.S3_ENDPOINT);
  const temporaryEnvironment = await createTemporaryEnvironment();
  addCleanup(temporaryEnvironment.deleteData);
  const environment = {
    ...temporaryEnvironment.environment,
    ...janus.environment,
    ...s3Settings,
    S3_ENDPOINT: storageProxy.url,
    REDIS_URL: redis.url,
    SMTP_URL: smtp.url,
    PUBLIC_URL: `https://127.0.0.1:${await findFreePort()}`,
    TRUST_PROXY: '127.0.0.1',
  };

  const roles = ['worker,renderer,scheduler', 'api', 'api'];
  const [worker, ...apiServers] = await Promise.all(roles.map((role) => startServerProcess(environment, role)));
  await startNginx(environment, apiServers);
  const context = await openContext(environment);

  async function createUser(serverUrl = environment.PUBLIC_URL) {
    const user = await signUpUser(context, { handle: createHandle() });
    return { ...user, serverUrl, api: createApi(serverUrl, user.sessionToken) };
  }

  return {
    postgres,
    redis,
    smtp,
    janus,
    storageProxy,
    worker,
    apiServers,
    context,
    createUser,
    /** Users who follow each other, and so may message and call without a request. */
    createFriends: async (firstServerUrl?: string, secondServerUrl?: string) => {
      const [first, second] = [await createUser(firstServerUrl), await createUser(secondServerUrl)];
      await first.api.followUser(second.id);
      await second.api.followUser(first.id);
      return [first, second];
    },
    buyCoins: async ({ api }, packCoins: number) => {
      const { id } = await api.createCoinPurchase({ id: randomUUID(), packCoins });
      const callback = createCallbackRequest(context.config, { purchaseId: id, status: 'paid', providerRef: id });
      await fetch(environment.PUBLIC_URL + walletRoutes.receivePaymentCallback.path, callback);
    },
  };
}
