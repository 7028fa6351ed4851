import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer, request as createHttpRequest } from 'node:http';
import { pipeline } from 'node:stream';
import { S3 } from '@aws-sdk/client-s3';
import { startLocalService } from '../../dev/local-service';
import { findFreePort } from '../../dev/free-port';
import { createRandomToken } from '../../src/infra/crypto';
import { createS3ClientConfig } from '../../src/infra/storage/s3-storage';
import { addCleanup, createWorkDirectory, stopAfterAll } from './services';

async function createPortOptions(s3Port: number) {
  const options = [`-s3.port=${s3Port}`, `-s3.port.grpc=${await findFreePort()}`, '-s3.port.iceberg=0'];
  for (const component of ['master', 'volume', 'filer']) {
    options.push(`-${component}.port=${await findFreePort()}`, `-${component}.port.grpc=${await findFreePort()}`);
  }
  return options;
}

/** The S3 port opens before a volume accepts writes. */
async function prepareBucket(settings) {
  const client = new S3({ ...createS3ClientConfig(settings), maxAttempts: 1 });
  const Bucket = settings.S3_BUCKET;
  await client.headBucket({ Bucket }).catch(() => client.createBucket({ Bucket }));
  await client.putObject({ Bucket, Key: 'ready', Body: 'ready' });
}

/** Starts SeaweedFS, and returns the S3_* settings of its bucket. */
export async function startS3Server() {
  const [cwd, port] = [await createWorkDirectory(), await findFreePort()];
  const credentials = { accessKey: 'test', secretKey: createRandomToken() };
  const identity = { name: 'test', credentials: [credentials], actions: ['Admin', 'Read', 'Write', 'List'] };
  await writeFile(`${cwd}/s3.json`, JSON.stringify({ identities: [identity] }));
  const settings = {
    S3_ENDPOINT: `http://127.0.0.1:${port}`,
    S3_REGION: 'us-east-1',
    S3_BUCKET: 'media',
    S3_ACCESS_KEY_ID: credentials.accessKey,
    S3_SECRET_ACCESS_KEY: credentials.secretKey,
  };

  const options = [
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-master.peers=none'],
    ...[`-dir=${cwd}`, '-master.volumeSizeLimitMB=64', '-volume.max=30', `-filer.localSocket=${cwd}/filer.sock`],
    ...['-s3', '-s3.config=s3.json', `-s3.localSocket=${cwd}/s3.sock`],
    ...(await createPortOptions(port)),
  ];
  stopAfterAll(
    await startLocalService('weed', ['server', ...options], { cwd, checkReady: () => prepareBucket(settings) }),
  );
  return settings;
}

/** Forwards requests to `targetUrl`. While `isFull` is set it refuses writes, and records their paths. */
export async function startStorageProxy(targetUrl: string) {
  const port = await findFreePort();
  const proxy = { url: `http://127.0.0.1:${port}`, isFull: false, refusedPaths: [] };
  const httpServer = createServer((request, response) => {
    const { method, headers, url } = request;
    if (proxy.isFull && (method === 'PUT' || method === 'POST')) {
      proxy.refusedPaths.push(url);
      return request.resume().on('end', () => response.writeHead(507).end());
    }
    const abortOnError = (error) => error && response.destroy();
    const upstreamRequest = createHttpRequest(targetUrl, { method, headers, path: url }, (upstreamResponse) =>
      pipeline(
        upstreamResponse,
        response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
        abortOnError,
      ),
    );
    pipeline(request, upstreamRequest.on('error', abortOnError), abortOnError);
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  addCleanup(() => httpServer.close());
  return proxy;
}
