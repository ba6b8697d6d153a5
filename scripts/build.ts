// npm run build [-- client api command database web]
import { runMain } from './lib/tools';
import { buildTargets, TARGETS } from './targets';

runMain(async () => {
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !(name in TARGETS));
  if (unknown) throw new Error(`Choose from ${Object.keys(TARGETS).join(', ')}, not "${unknown}".`);

  const chosen = Object.entries(TARGETS).filter(([name]) => !asked.length || asked.includes(name));
  await buildTargets(chosen.map(([, target]) => target));
});
