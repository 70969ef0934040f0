import type { PdfPageLayout } from '../../platform/PdfRenderer';

/** A4. */
export const PDF_PAGE_LAYOUT: PdfPageLayout = {
  width: 595,
  height: 842,
  horizontalMargin: 72,
  verticalMargin: 64,
};

/** The light theme's onSurface, onSurfaceVariant, outlineVariant and primary. */
export const PDF_COLORS = { text: '#241E1A', muted: '#6C6258', rule: '#E4DACA', accent: '#B23F1B' };

const FONT_FACES = [
  { name: 'Newsreader-Regular', family: 'Serif', weight: 400, style: 'normal' },
  { name: 'Newsreader-Italic', family: 'Serif', weight: 400, style: 'italic' },
  { name: 'Newsreader-Medium', family: 'Serif', weight: 500, style: 'normal' },
  { name: 'Newsreader-Bold', family: 'Serif', weight: 700, style: 'normal' },
  { name: 'Newsreader-BoldItalic', family: 'Serif', weight: 700, style: 'italic' },
  { name: 'Figtree-Regular', family: 'Sans', weight: 400, style: 'normal' },
  { name: 'Figtree-SemiBold', family: 'Sans', weight: 600, style: 'normal' },
];

const FONT_RULES = FONT_FACES.map(
  ({ name, family, weight, style }) => `@font-face {
  font-family: 'Inkset ${family}'; font-weight: ${weight}; font-style: ${style};
  src: local('${name}'), url('${name}.ttf');
}`,
).join('\n');

const SANS = "'Inkset Sans', sans-serif";

/** Block layout only, since WebKit does not reliably paginate flexbox or grid. */
export const PDF_STYLES = `${FONT_RULES}
html { -webkit-text-size-adjust: none; }
body { margin: 0; color: ${PDF_COLORS.text}; font: 16px/1.5 'Inkset Serif', Georgia, serif; overflow-wrap: anywhere; }
h1, h2, h3, p { margin: 0; }
h1, h2 { font-weight: 500; }
p { white-space: pre-wrap; orphans: 2; widows: 2; }
.cover { padding-top: 230px; text-align: center; page-break-after: always; }
.cover h1 { margin-top: 32px; font-size: 52px; line-height: 1.2; }
.cover .dates { color: ${PDF_COLORS.muted}; font-size: 21px; font-style: italic; }
.cover h3 { margin-top: 200px; color: ${PDF_COLORS.muted}; }
h2 { margin-top: 38px; padding-bottom: 6px; border-bottom: 1px solid ${PDF_COLORS.rule}; font-size: 25px; line-height: 1.3; }
.cover + .opening h2 { margin-top: 0; }
h2 span { color: ${PDF_COLORS.muted}; }
h3 { margin: 20px 0 6px; color: ${PDF_COLORS.accent}; font: 600 10.5px/1.4 ${SANS}; letter-spacing: 1.1px; text-transform: uppercase; }
.opening, figure, .caption { page-break-inside: avoid; }
h2, h3 { page-break-after: avoid; }
figure { display: inline-block; max-width: 100%; margin: 12px 10px 0 0; vertical-align: top; }
figure img { display: block; max-width: 100%; max-height: 340px; border-radius: 10px; }
.grid figure { max-width: 48%; }
.grid img { max-height: 260px; }
figcaption, .caption { margin-top: 8px; color: ${PDF_COLORS.muted}; font: 11.5px/1.5 ${SANS}; }
.caption svg { margin-right: 7px; vertical-align: middle; }
`;
