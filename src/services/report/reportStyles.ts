import { html, type Markup } from './html';
import type { ReportPalette } from './reportInput';

/** The printer sets the page size and margins. WebKit's printing needs the `page-break-*` names. */
export function renderStyles(palette: ReportPalette): Markup {
  const { text, textSecondary, border, inputBorder, inset, accent } = palette;
  return html`<style>
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    body {
      color: ${text};
      font:
        13px/1.4 -apple-system,
        Roboto,
        'Noto Sans',
        'Helvetica Neue',
        Arial,
        sans-serif;
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    header {
      border-bottom: 2px solid ${accent};
      padding-bottom: 10px;
    }
    h1 {
      font-size: 26px;
      line-height: 1.2;
    }
    h2 {
      font-size: 16px;
      margin-bottom: 6px;
    }
    h3 {
      font-size: 14px;
    }
    h4 {
      font-size: 12px;
      color: ${textSecondary};
    }
    h2,
    h3,
    h4 {
      page-break-after: avoid;
    }
    section {
      margin-top: 18px;
    }
    small,
    .caption {
      color: ${textSecondary};
      font-size: 11px;
      font-weight: 400;
    }
    small {
      display: block;
    }
    p.caption {
      margin-top: 4px;
    }
    .subtitle {
      font-size: 15px;
      margin-top: 2px;
    }
    .spread {
      display: flex;
      justify-content: space-between;
      align-items: baseline;
      gap: 16px;
    }
    .panel {
      background: ${inset};
      border-radius: 8px;
      margin-top: 12px;
      padding: 10px 12px;
    }
    .statement {
      font-size: 12px;
    }
    .empty {
      margin-top: 18px;
      padding: 48px 24px;
      text-align: center;
    }
    .block,
    figure,
    article,
    tr,
    li {
      page-break-inside: avoid;
    }
    .new-page {
      page-break-before: always;
      margin-top: 0;
    }

    table {
      border-collapse: collapse;
      width: 100%;
    }
    th,
    td {
      border-bottom: 1px solid ${border};
      padding: 6px 10px 6px 0;
      text-align: left;
      white-space: nowrap;
    }
    thead th {
      border-color: ${inputBorder};
      color: ${textSecondary};
      font-size: 11px;
      vertical-align: bottom;
    }
    th:last-child,
    td:last-child {
      padding-right: 0;
    }
    .average {
      font-size: 17px;
      line-height: 1.2;
    }
    .number {
      text-align: right;
    }
    .sparkline {
      width: 27%;
    }

    figure {
      border-top: 1px solid ${border};
      margin-top: 10px;
      padding-top: 8px;
    }
    figcaption {
      margin-bottom: 4px;
    }
    svg {
      display: block;
      width: 100%;
      overflow: visible;
    }
    svg text {
      fill: ${textSecondary};
      font-size: 11px;
    }
    .series {
      fill: none;
      stroke: currentColor;
      stroke-linecap: round;
      stroke-linejoin: round;
    }
    .grid {
      stroke: ${border};
    }
    .midline {
      stroke: ${inputBorder};
      stroke-dasharray: 2 3;
      stroke-width: 0.6;
    }
    .tick {
      stroke: ${inputBorder};
    }
    .plot {
      fill: ${inset};
    }

    .habits {
      display: flex;
      flex-wrap: wrap;
      justify-content: space-between;
      list-style: none;
    }
    .habits li {
      border-bottom: 1px solid ${border};
      padding: 5px 0;
      width: 48%;
    }
    .habits b,
    .habits .caption {
      white-space: nowrap;
    }

    article {
      border-top: 1px solid ${border};
      padding: 8px 0;
    }
    article h4 {
      margin-top: 6px;
    }
    .entry span {
      white-space: pre-wrap;
    }
    .entry {
      unicode-bidi: plaintext;
    }
  </style>`;
}
