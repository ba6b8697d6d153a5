// npm run seed: adds a sample account with a term of attendance to the server's database.
import { runMain } from './lib/tools';
import { buildTargets, TARGETS } from './targets';

runMain(async () => {
  await buildTargets([TARGETS.client, TARGETS.database]);
  // It needs the database client that has just been generated.
  const { addSampleAccount } = await import('./lib/sample-account');
  console.log(await addSampleAccount(TARGETS.database.output));
});
