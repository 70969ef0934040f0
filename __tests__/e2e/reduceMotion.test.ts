import { openPreview, pressButton } from './support/preview';

it('fades a dialog in under Reduce Motion', async () => {
  const page = await openPreview(
    { contextOptions: { reducedMotion: 'reduce' } },
    /^\[Reanimated\] Reduced motion setting is enabled/,
  );
  await pressButton(page, 'Settings');
  const opacities = page.evaluate(async () => {
    const samples: string[] = [];
    while (samples.at(-1) !== '1') {
      await new Promise(requestAnimationFrame);
      const card = document.querySelector('[aria-modal] [style*="max-height"]');
      if (card) samples.push(getComputedStyle(card).opacity);
    }
    return samples;
  });

  await pressButton(page, 'Delete all entries');

  expect((await opacities)[0]).toBe('0');
});
