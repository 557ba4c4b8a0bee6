import { html } from '../../../domain/html.js';

// A mail is a list of blocks, each of which has its text and its HTML.

export const paragraph = (text) => ({ text, html: html`<p>${text}</p>` });

export const link = (label, url) => ({
  text: `${label}:\n${url}`,
  html: html`<p><a href="${url}" style="color:#0062cc;font-weight:bold">${label}</a></p>`,
});

const factRow = ([label, value]) =>
  html`<tr>
    <th align="left" valign="top" style="padding:4px 16px 4px 0;color:#555555">${label}</th>
    <td style="padding:4px 0;white-space:pre-wrap">${value}</td>
  </tr>`;

/** Label and value rows. Those without a value are left out. */
export function facts(valuesByLabel) {
  const rows = Object.entries(valuesByLabel).filter(([, value]) => value);
  return {
    // Indented, so that a line of a user's text cannot pass for a row.
    text: rows.map(([label, value]) => `${label}: ${value.replace(/\r\n?|\n/g, '\n  ')}`).join('\n'),
    html: html`<table>
      ${rows.map(factRow)}
    </table>`,
  };
}

export const composeMail = (subject, blocks) => ({
  subject,
  text: `${[subject, ...blocks.map((block) => block.text)].join('\n\n')}\n`,
  html: html`<!doctype html>
    <html lang="en">
      <body style="font:16px/1.4 sans-serif;color:#1b1b33">
        <h1 style="font-size:20px">${subject}</h1>
        ${blocks.map((block) => block.html)}
      </body>
    </html>`.toString(),
});
