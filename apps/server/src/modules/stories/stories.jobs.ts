import { handleJob } from '../../infra/jobs/job-handler';
import { deleteOutdatedStories } from './stories.service';
import { publishStory, resumeStaleStoryRenders } from './story-publishing.service';

declare module '../../infra/jobs/job-queue' {
  interface JobPayloads {
    publishStory: { storyId: string };
    resumeStaleStoryRenders: EmptyPayload;
    deleteOutdatedStories: EmptyPayload;
  }
}

export const storyJobs = [
  handleJob('publishStory', publishStory, { runner: 'render' }),
  handleJob('resumeStaleStoryRenders', resumeStaleStoryRenders, { cron: '* * * * *' }),
  handleJob('deleteOutdatedStories', deleteOutdatedStories, { cron: '23 * * * *' }),
];
