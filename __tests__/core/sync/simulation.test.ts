import { runSimulation } from '../../../dev/simulation/runSimulation';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

it.each(SEEDS)('keeps every invariant with seed %i', async (seed) => {
  await expect(runSimulation(seed)).resolves.toBeUndefined();
});
