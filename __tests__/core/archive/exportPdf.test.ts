import { strFromU8 } from 'fflate';

import { generateEntry } from '../../../dev/generateEntry';
import { getPresetRange } from '../../../src/core/archive/pdf/pdfPresets';
import { MAX_PDF_IMAGE_COUNT } from '../../../src/core/archive/pdf/pdfRange';
import { saveLocalEntry } from '../../../src/core/journal/entryRepository';
import {
  createTaskOptions,
  seedMediaEntry,
  storeAttachment,
  type TestServices,
} from '../../support/archive';
import { createBody, createTestServices, seedEntry } from '../../support/testServices';

const RANGE = { startDayKey: '2027-01-05', endDayKey: '2027-01-08' };

/** The fake renderer writes the HTML that the phone would print. */
async function exportHtml({ archive, device }: TestServices) {
  const preparedExport = (await archive.exportPdf(RANGE, createTaskOptions()))!;
  await preparedExport.share();
  return {
    html: strFromU8(device.shareSheet.sharedFiles[0]!.bytes),
    issues: preparedExport.issues,
  };
}

it('includes both ends of the range and nothing outside it', async () => {
  const services = await createTestServices();
  for (const day of [4, 5, 8, 9])
    await seedEntry(services, `2027-01-0${day}T09:00:00Z`, `Day ${day}`);

  const { html } = await exportHtml(services);

  expect(html.match(/Day \d/g)).toEqual(['Day 5', 'Day 8']);
});

it('escapes entry text and place names', async () => {
  const services = await createTestServices();
  const location = { lat: null, lon: null, accuracyM: null, placeName: '<img src=x>' };
  await seedEntry(services, '2027-01-06T09:00:00Z', '<script>a & b</script>', { location });

  const { html } = await exportHtml(services);

  expect(html).toContain('&lt;script&gt;a &amp; b&lt;/script&gt;');
  expect(html).not.toMatch(/<script|<img/);
});

it('keeps struck-through text struck through', async () => {
  const services = await createTestServices();
  await seedEntry(services, '2027-01-06T09:00:00Z', '', { bodyRich: createBody('fine', 'strike') });

  expect((await exportHtml(services)).html).toContain('<s>fine</s>');
});

it.each(['photo', 'squope'] as const)('embeds the image of a %s as a data URI', async (kind) => {
  const services = await createTestServices();
  await seedMediaEntry(services, '2027-01-06T09:00:00Z', kind);

  expect((await exportHtml(services)).html).toContain('src="data:image/jpeg;base64,');
});

it('names a photo that it cannot decode', async () => {
  const services = await createTestServices();
  const { localPath } = await seedMediaEntry(services, '2027-01-06T09:00:00Z', 'photo');
  await services.device.fileStore.writeText(services.media.getAbsolutePath(localPath), 'garbage');

  const { issues } = await exportHtml(services);

  expect(issues).toEqual([{ reason: 'unreadableMedia', dayKey: '2027-01-06', mediaKind: 'photo' }]);
});

it('refuses a range with more than MAX_PDF_IMAGE_COUNT images', async () => {
  const services = await createTestServices();
  const entry = generateEntry(Date.parse('2027-01-06T09:00:00Z'));
  const photo = await storeAttachment(services, entry.id, 'photo');
  entry.attachments = Array.from({ length: MAX_PDF_IMAGE_COUNT + 1 }, () => photo);
  await services.database.runTransaction((transaction) => saveLocalEntry(transaction, entry));

  await expect(exportHtml(services)).rejects.toMatchObject({ code: 'PDF_TOO_LARGE' });
});

it('asks for Face ID when the app lock is on', async () => {
  const services = await createTestServices();
  services.settings.updateSettings({ faceIdEnabled: true });
  services.device.biometrics.promptResponse.setValue('cancel');

  expect(await services.archive.exportPdf(RANGE, createTaskOptions())).toBeNull();
});

it.each([
  ['thisMonth', '2028-03-01', '2028-03-10'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-03-10'],
  ['lastYear', '2027-01-01', '2027-12-31'],
] as const)('resolves %s on 10 March 2028 to %s..%s', (preset, startDayKey, endDayKey) => {
  expect(getPresetRange(preset, '2028-03-10', RANGE)).toEqual({ startDayKey, endDayKey });
});
