import { parseArgs } from 'node:util';

import { runSimulation } from '../dev/simulation/runSimulation';

async function simulateSync(): Promise<void> {
  const { values } = parseArgs({
    options: {
      first: { type: 'string', default: '1' },
      count: { type: 'string', default: '5000' },
    },
  });
  const firstSeed = Number(values.first);
  const seedCount = Number(values.count);
  if (!Number.isInteger(firstSeed) || !Number.isInteger(seedCount)) {
    throw new Error(`--first and --count must be integers, received ${JSON.stringify(values)}`);
  }

  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    await runSimulation(seed).catch((error: Error) => {
      failureCount += 1;
      console.error(error.message);
    });
  }
  console.log(`${failureCount} of ${seedCount} seeds failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

simulateSync();
