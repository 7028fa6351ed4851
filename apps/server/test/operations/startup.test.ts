import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { startServerWithFakes } from '../../dev/fake-server';
import { createTemporaryEnvironment } from '../../dev/temporary-server';
import { parseConfig } from '../../src/config';
import { enqueueJob } from '../../src/infra/jobs/job-queue';
import { MIGRATIONS_DIRECTORY } from '../../src/paths';

async function createEnvironment(templateName?: string) {
  const { environment, deleteData } = await createTemporaryEnvironment(templateName);
  onTestFinished(deleteData);
  return environment;
}

async function startInRole(environment, PROCESS_ROLES: string) {
  const { context, stopServer } = await startServerWithFakes(parseConfig({ ...environment, PROCESS_ROLES }));
  onTestFinished(stopServer);
  return context;
}

it('applies each migration once when three servers start on an empty database', async () => {
  const environment = await createEnvironment();

  const [{ db }] = await Promise.all(['api', 'worker', 'renderer'].map((role) => startInRole(environment, role)));

  const { rows } = await sql`select name || '.sql' as file_name from kysely_migration order by name`.execute(db);
  expect(rows.map((row) => row.fileName)).toEqual(await readdir(MIGRATIONS_DIRECTORY));
});

it('opens no port without the role api', async () => {
  const environment = await createEnvironment(process.env.TEMPLATE_DATABASE_NAME);

  await startInRole(environment, 'worker');

  await expect(fetch(environment.PUBLIC_URL)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
});

it('names MEDIA_DIRECTORY when it cannot be written', async () => {
  const environment = await createEnvironment();

  await expect(startInRole({ ...environment, MEDIA_DIRECTORY: '/dev/null/media' }, 'api')).rejects.toThrow(
    'Cannot write to MEDIA_DIRECTORY=/dev/null/media',
  );
});

it('runs the job of a stopped runner again, and leaves that of a live runner', async () => {
  const environment = await createEnvironment(process.env.TEMPLATE_DATABASE_NAME);
  const context = await startInRole(environment, 'api');
  for (const runnerId of ['stopped', 'live']) {
    await enqueueJob(context, 'deleteFiles', { keyPrefix: 'absent' }, { jobKey: runnerId });
  }
  await sql`
    update graphile_worker._private_jobs set locked_by = key, locked_at = now();
    insert into job_runners values ('stopped', now() - interval '1 minute'), ('live', now() + interval '1 minute')
  `.execute(context.db);

  await startInRole(environment, 'worker');

  const listJobs = async () => (await sql`select locked_by from graphile_worker.jobs`.execute(context.db)).rows;
  await expect.poll(listJobs).toEqual([{ lockedBy: 'live' }]);
});

it('replaces a runner that could not record the end of a job', async () => {
  const context = await startInRole(await createEnvironment(process.env.TEMPLATE_DATABASE_NAME), 'worker');
  const listJobs = async () => (await sql`select key from graphile_worker.jobs`.execute(context.db)).rows;
  // The foreign key makes the deletion of the first job fail.
  await sql`
    create table injected_fault (job_id bigint references graphile_worker._private_jobs);
    insert into injected_fault
    select id from graphile_worker.add_job('deleteFiles', '{"keyPrefix":"absent"}', job_key => 'first')
  `.execute(context.db);
  await expect.poll(() => context.db.selectFrom('jobRunners').select('id').execute()).toHaveLength(2);

  await enqueueJob(context, 'deleteFiles', { keyPrefix: 'absent' }, { jobKey: 'second' });

  await expect.poll(listJobs).toEqual([{ key: 'first' }]);
});
