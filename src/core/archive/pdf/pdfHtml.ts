import type { Attachment } from '../../../models/Attachment';
import type { Entry } from '../../../models/Entry';
import type { TextRun } from '../../../models/RichText';
import { escapeText, serializeRun } from '../../richText/editorHtml';
import { getPlainText, splitRunsIntoLines } from '../../richText/textRuns';
import { resamplePeaks } from '../../voice/peaks';
import type { DayRange } from '../archiveTypes';
import type { EntryLabels } from '../export/entryLabels';
import { formatDayRange } from '../formatDayRange';
import { PDF_COLORS, PDF_STYLES } from './pdfStyles';

const WAVEFORM_BAR_COUNT = 36;
const WAVEFORM_HEIGHT = 20;
const WAVEFORM_BAR_PITCH = 4;
/** About a third of a page. A longer first paragraph may break away from its headings. */
const MAX_UNBROKEN_LENGTH = 1000;

const RING_SVG = `<svg width="112" height="112" viewBox="0 0 112 112" fill="none" stroke-width="9">
<circle cx="56" cy="56" r="50" stroke="${PDF_COLORS.rule}"/>
<path d="M56 6A50 50 0 1 1 12.7 31" stroke="${PDF_COLORS.accent}" stroke-linecap="round"/></svg>`;

const PIN_SVG = `<svg width="10" height="13" viewBox="0 0 10 13" fill="none" stroke="${PDF_COLORS.accent}" stroke-width="1.2">
<path d="M5 12C2.5 9 1 7 1 5a4 4 0 0 1 8 0c0 2-1.5 4-4 7z"/><circle cx="5" cy="5" r="1.2"/></svg>`;

/** Maps an attachment id to a base64 JPEG. An attachment without one is printed as a caption. */
export type PdfImages = Map<string, string>;

function renderParagraph(line: TextRun[]): string {
  return `<p dir="auto">${line.length === 0 ? '<br>' : line.map(serializeRun).join('')}</p>`;
}

function renderWaveform(peaks: number[]): string {
  const bars = resamplePeaks(peaks, WAVEFORM_BAR_COUNT).map((peak, index) => {
    const length = Math.max(0.1, peak * (WAVEFORM_HEIGHT - 2));
    return `M${1 + index * WAVEFORM_BAR_PITCH} ${((WAVEFORM_HEIGHT - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  const size = `width="${WAVEFORM_BAR_COUNT * WAVEFORM_BAR_PITCH}" height="${WAVEFORM_HEIGHT}"`;
  return `<svg ${size}><path d="${bars.join('')}" stroke="${PDF_COLORS.accent}" stroke-width="2" stroke-linecap="round"/></svg>`;
}

function renderCaption(iconSvg: string, text: string): string {
  return `<div class="caption">${iconSvg}${escapeText(text)}</div>`;
}

function renderAttachments(
  attachments: Attachment[],
  images: PdfImages,
  labels: EntryLabels,
): string[] {
  const figures: string[] = [];
  const captions: string[] = [];
  for (const attachment of attachments) {
    const image = images.get(attachment.id);
    const label = labels.formatAttachment(attachment);
    if (image === undefined) {
      captions.push(
        renderCaption(
          attachment.kind === 'voice' ? renderWaveform(attachment.waveform) : '',
          label,
        ),
      );
    } else {
      const caption =
        attachment.kind === 'photo' ? '' : `<figcaption>${escapeText(label)}</figcaption>`;
      figures.push(`<figure><img alt="" src="data:image/jpeg;base64,${image}">${caption}</figure>`);
    }
  }
  const gallery = `<div class="${figures.length > 1 ? 'grid' : 'single'}">${figures.join('')}</div>`;
  return figures.length > 0 ? [gallery, ...captions] : captions;
}

function renderDayHeading({ dayKey }: Entry, labels: EntryLabels): string {
  const date = escapeText(labels.formatDate(dayKey, 'weekdayDayMonth'));
  return `<h2>${date} <span>${dayKey.slice(0, 4)}</span></h2>`;
}

export function renderEntryHtml(
  entry: Entry,
  isFirstOfDay: boolean,
  images: PdfImages,
  labels: EntryLabels,
): string {
  const lines = entry.plainText.trim() === '' ? [] : splitRunsIntoLines(entry.bodyRich);
  const blocks = [
    ...lines.map(renderParagraph),
    ...renderAttachments(entry.attachments, images, labels),
    entry.location ? renderCaption(PIN_SVG, labels.formatLocation(entry.location)) : '',
  ];
  // WebKit ignores `page-break-after: avoid`, so the headings share a box with the first block.
  const isFirstBlockShort = lines[0]
    ? getPlainText(lines[0]).length <= MAX_UNBROKEN_LENGTH
    : images.size <= 2;
  const openingBlocks = [
    isFirstOfDay ? renderDayHeading(entry, labels) : '',
    `<h3>${escapeText(labels.formatHeading(entry))}</h3>`,
    ...blocks.splice(0, isFirstBlockShort ? 1 : 0),
  ];
  return `<div class="opening">${openingBlocks.join('')}</div>${blocks.join('')}`;
}

export function renderDocumentHtml(
  entriesHtml: string[],
  range: DayRange,
  labels: EntryLabels,
): string {
  const title = escapeText(labels.t('archive.document.title'));
  const imprint = labels.t('archive.document.imprint', { count: entriesHtml.length });
  return `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><title>${title}</title><style>${PDF_STYLES}</style></head><body>
<div class="cover">${RING_SVG}<h1>${title}</h1>
<p class="dates">${escapeText(formatDayRange(range, labels, 'dayMonthYear'))}</p><h3>${escapeText(imprint)}</h3></div>
${entriesHtml.join('\n')}
</body></html>`;
}
