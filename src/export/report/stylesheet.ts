// System fonts, since printing doesn't wait for others. Colour only repeats what the text says.
export const STYLESHEET = `
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  font: 8.5pt/1.35 -apple-system, Roboto, "Helvetica Neue", "Noto Sans", Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  font-variant-ligatures: no-common-ligatures;
  color: #0C0A09;
  -webkit-text-size-adjust: none;
}
@page { @bottom-right { content: counter(page) " of " counter(pages); font: 7.5pt sans-serif; color: #57534D; } }
header { display: flex; align-items: baseline; justify-content: space-between; margin-bottom: 4pt; }
header span { width: 170pt; border-bottom: 0.5pt solid #57534D; }
h1 { font-size: 19pt; font-weight: 500; }
h2, svg text, .strip th + th { font-family: ui-monospace, Menlo, "Roboto Mono", "Noto Sans Mono", monospace; }
h2 {
  margin: 15pt 0 3pt;
  font-size: 7.5pt;
  font-weight: 400;
  letter-spacing: 0.04em;
  text-transform: uppercase;
  break-after: avoid;
}
h2, th, .note, .quiet, header span { color: #57534D; }
.range { font-size: 9.5pt; }
.note { margin-top: 4pt; font-size: 7.5pt; break-before: avoid; }
tr, .whole, .strip, .months { break-inside: avoid; }

table { width: 100%; border-collapse: collapse; }
table + table { margin-top: 8pt; }
th, td { padding: 3.5pt 0 3.5pt 8pt; text-align: right; vertical-align: top; }
th { font-weight: 500; vertical-align: bottom; border-bottom: 0.75pt solid #0C0A09; }
td { border-bottom: 0.5pt solid #DEDAD7; }
tr > :first-child { padding-left: 0; text-align: left; }
td p, .topic { overflow-wrap: anywhere; word-break: break-word; }
td p { white-space: pre-wrap; text-align: start; }
.topic { display: block; padding-left: 10pt; }
.topic i { float: left; margin: 3pt 0 0 -10pt; border: 3pt solid; border-radius: 50%; }

.figures td + td { white-space: nowrap; }
.strip, .months, .readings, .entries { table-layout: fixed; }
.strip th:first-child, .months th:first-child { width: 105pt; }
.months th + th { padding-left: 3pt; }
.months small { display: block; font-size: 7pt; font-weight: 400; }
.strip th, .strip td { padding: 0.75pt; border: 0; vertical-align: middle; }
.strip th + th, .strip b { font-size: 6.5pt; font-weight: 400; text-align: center; }
.strip b { display: block; height: 12pt; line-height: 10.5pt; border: 0.5pt solid #F0EFED; border-radius: 2.5pt; background: #F5F5F4; }
.readings th:first-child { width: 100pt; }
.readings tr > :nth-child(n + 6) { padding-left: 20pt; text-align: left; }
.entries tr > :nth-child(2), .entries tr > :nth-child(5) { text-align: left; }
.entries tr > :nth-child(5) { padding-left: 12pt; }
.entries th:nth-child(1) { width: 76pt; }
.entries th:nth-child(2) { width: 100pt; }
.entries th:nth-child(3) { width: 90pt; }
.entries th:nth-child(4) { width: 44pt; }

svg { display: block; width: 100%; margin-top: 10pt; }
svg text { font-size: 9.5px; fill: #57534D; }
`;
