import { handleJob } from '../../infra/jobs/job-handler';
import { deleteOutdatedStories } from './stories.service';
import { publishStory } from './story-publishing.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    publishStory: { storyId: string };
    deleteOutdatedStories: EmptyPayload;
  }
}

export const storyJobs = [
  handleJob('publishStory', publishStory, { runner: 'render' }),
  handleJob('deleteOutdatedStories', deleteOutdatedStories, { cron: '23 * * * *' }),
];
