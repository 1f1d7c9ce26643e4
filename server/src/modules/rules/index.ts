import type {ServerModule} from '../../serverModule.ts';
import {getRulesRoute} from './routes.ts';
import {getRules} from './service.ts';

export const rulesModule: ServerModule = {
  routes: [getRulesRoute],
  start() {
    // Invalid content stops the instance before it accepts connections.
    getRules();
  },
};
