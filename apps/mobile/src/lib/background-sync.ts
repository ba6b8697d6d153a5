import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { accountState, restoreAccount } from './account/account-state';
import { keepUp } from './account/upkeep';
import { checkConnection } from './sync/link-watch';

const TASK = 'send-attendance';

// At module scope: the system starts the task without showing any screen.
defineTask(TASK, async () => {
  await restoreAccount();
  const sync = accountState.getState().workspace?.sync;
  if (sync) await checkConnection(sync);
  const upToDate = !sync || (await sync.now());
  await keepUp();
  return upToDate ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
});

// Where the system forbids background work, the other triggers still send the queue.
registerTaskAsync(TASK, { minimumInterval: 15 }).catch(() => {});
