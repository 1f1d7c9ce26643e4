import type {ServerModule} from '../serverModule.ts';
import type {Job} from './jobQueue.ts';

export function createCleanupJob(serverModules: ServerModule[]): Job {
  return {
    name: 'delete-expired-rows',
    schedule: '*/5 * * * *',
    async run(context) {
      for (const serverModule of serverModules) {
        await serverModule.deleteExpiredRows?.(context);
      }
    },
  };
}
