import { createHash } from 'node:crypto';

import { escapeUTF8 } from 'entities/escape';

export interface PhonePage {
  authorityName: string;
  fingerprint: string;
  /** The app's address by this computer's `.local` name, if it has one. */
  byName?: string;
  /** The app's address by the number at which the phone reached this page. */
  byNumber: string;
  android: boolean;
}

// The app's own colours and sizes, as DESIGN.md gives them.
const STYLE = `
* { box-sizing: border-box }
body { margin: 0 auto; max-width: 640px; padding: 24px 16px 32px; background: #f7f7f8;
  color: #171719; font: 15px/22px system-ui, sans-serif; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 26px; line-height: 33px; font-weight: 800; letter-spacing: -.5px }
h2, summary { margin: 0; font-size: 18px; line-height: 25px; font-weight: 700 }
h3 { margin: 16px 0 0; font-size: 15px }
p { margin: 4px 0 0 }
ol { margin: 0; padding-left: 24px }
li + li { margin-top: 8px }
summary { margin: -16px; padding: 16px; cursor: pointer }
[open] > summary { margin-bottom: -4px }
code { display: block; margin-top: 8px; font-size: 15px; white-space: pre-line }
[hidden] { display: none !important }
.overline { margin: 0; color: #0054d1; font-size: 13px; font-weight: 700 }
.quiet { color: #5a5c63 }
.card { margin-top: 12px; padding: 16px; border: 1px solid #e1e2e4; border-radius: 16px;
  background: #fff; box-shadow: 0 2px 8px #0000000d }
.waiting, .reserve { border: 0; background: #fef4e6; color: #9a5600; box-shadow: none }
.waiting { padding: 12px 16px; font-weight: 600 }
.ready h2 { color: #007948 }
.button { display: grid; place-items: center; min-height: 52px; margin: 12px 0; border-radius: 12px;
  background: #0066ff; color: #fff; font-weight: 600; text-decoration: none }
.button:active { opacity: .72 }
.ready .button { margin-bottom: 0 }`;

// A secure request succeeds only once the phone trusts the authority.
const SCRIPT = `
const { byName, byNumber } = document.body.dataset;
const part = (name) => document.getElementById(name);

async function answers(address) {
  if (!address) return false;
  const call = new AbortController();
  setTimeout(() => call.abort(), 6000);
  const options = { cache: 'no-store', signal: call.signal };
  return fetch(address + '/phone/ready', options).then((reply) => reply.ok, () => false);
}

async function look(waited) {
  // The name is asked last, so that trust which begins in between never settles for the number.
  const number = await answers(byNumber);
  const name = await answers(byName);
  if ((name || number) && part('ready').hidden)
    for (const steps of document.querySelectorAll('details')) steps.open = false;
  part('waiting').hidden = name || number;
  part('ready').hidden = !(name || number);
  part('reserve').hidden = name;
  part('open').href = name ? byName : byNumber;
  // Someone who comes back later, perhaps to remove the certificate, is left on this page.
  if (name && waited) location.assign(byName);
  if (!name) setTimeout(look, 1500, !number);
}
look(false);`;

const SCRIPT_HASH = createHash('sha256').update(SCRIPT).digest('base64');

export function phonePagePolicy({ byName = '', byNumber }: PhonePage): string {
  return [
    "default-src 'none'",
    `script-src 'sha256-${SCRIPT_HASH}'`,
    "style-src 'unsafe-inline'",
    'img-src data:',
    `connect-src ${byNumber} ${byName}`,
    "frame-ancestors 'none'",
  ].join('; ');
}

const iphoneSteps = (name: string): string => `
<ol>
  <li>In Safari, download the certificate and tap <b>Allow</b>.
    <a class="button" href="/phone/certificate.crt">Download certificate</a></li>
  <li>Open <b>Settings › General › VPN &amp; Device Management › ${name}</b>. Check the fingerprint
    under <b>More Details</b>, then tap <b>Install</b>.</li>
  <li>In <b>Settings › General › About › Certificate Trust Settings</b>, turn on <b>${name}</b>.</li>
  <li>Come back to this page.</li>
</ol>
<h3>To remove it later</h3>
<p class="quiet">Settings › General › VPN &amp; Device Management › ${name} › Remove Profile.</p>`;

const androidSteps = (name: string): string => `
<ol>
  <li>In Chrome, download the certificate. Choose <b>Keep</b> if it asks.
    <a class="button" href="/phone/certificate.crt" download="qr-attendance.crt">Download certificate</a></li>
  <li>In <b>Settings</b>, search for <b>CA certificate</b>. Choose <b>Install anyway</b>, then the
    file <b>qr-attendance.crt</b>.</li>
  <li>Search for <b>Trusted credentials</b>. Under <b>User</b>, open <b>${name}</b> and check the
    fingerprint.</li>
  <li>Come back to this page.</li>
</ol>
<h3>To remove it later</h3>
<p class="quiet">Settings › Trusted credentials › User › ${name} › Uninstall.</p>`;

/** The page that takes a phone from the console's QR code to the app. */
export function phonePageHtml(page: PhonePage): string {
  const name = escapeUTF8(page.authorityName);
  const steps = [
    `<summary>iPhone or iPad</summary>${iphoneSteps(name)}`,
    `<summary>Android</summary>${androidSteps(name)}`,
  ];
  const [likely, other] = page.android ? steps.toReversed() : steps;
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light">
<title>Set up this phone · QR Attendance</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
</head>
<body data-by-name="${page.byName ?? ''}" data-by-number="${page.byNumber}">
<main>
<p class="overline">QR Attendance</p>
<h1>Set up this phone</h1>
<p class="quiet">The camera needs a secure connection. Trust this computer’s certificate once to get one.</p>
<div role="status">
  <p class="card waiting" id="waiting">Waiting for this phone to trust it…</p>
  <section class="card ready" id="ready" hidden>
    <h2>This phone is ready</h2>
    <p class="card reserve" id="reserve">This phone finds the computer only by its number,
      <b>${new URL(page.byNumber).hostname}</b>. Reserve that number for the computer in your router.
      If it changes, marks that are still waiting on this phone cannot be sent.</p>
    <a class="button" id="open" href="${page.byNumber}">Open QR Attendance</a>
  </section>
</div>
<details class="card" open>${likely}</details>
<details class="card">${other}</details>
<section class="card">
  <h2>Fingerprint</h2>
  <p class="quiet">The SHA-256 in the phone’s settings must match the one on the computer’s screen.
    If it does not, remove the certificate.</p>
  <code>${page.fingerprint.replace(/(.{23}) /g, '$1\n')}</code>
  <p class="quiet">This certificate can vouch only for your local network, and for no public site.</p>
</section>
</main>
<script>${SCRIPT}</script>
</body>
</html>`;
}
