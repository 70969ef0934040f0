import { runSimulation } from '../../../dev/simulation/runSimulation';

// CI also runs 200 seeds with `npm run simulate`, which is twice as fast outside Jest.
const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

it.each(SEEDS)('keeps every invariant with seed %i', async (seed) => {
  await expect(runSimulation(seed)).resolves.toBeUndefined();
});
