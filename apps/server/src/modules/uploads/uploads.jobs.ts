import { handleJob } from '../../infra/jobs/job-handler';
import { deleteExpiredUploads, deleteUploadFiles } from './uploads.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    deleteExpiredUploads: EmptyPayload;
    deleteUploadFiles: { uploadId: string };
  }
}

export const uploadJobs = [
  handleJob('deleteExpiredUploads', deleteExpiredUploads, { cron: '7 * * * *' }),
  handleJob('deleteUploadFiles', (context, { uploadId }) => deleteUploadFiles(context, uploadId)),
];
