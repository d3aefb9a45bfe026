// Draws the icon, splash and favicon into assets/. Run it after changing the emblem.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const PAGE = '#0A0A0F';
const GOLD = 'url(#gold)';

// The front of a bus cut from a ticket, with a notch in each side, in a box of 100.
const emblem = (fill) => `
  <mask id="cuts">
    <rect width="100" height="100" fill="#fff"/>
    <rect x="37" y="12" width="26" height="5" rx="2.5"/>
    <rect x="23" y="23" width="54" height="27" rx="6"/>
    <circle cx="14" cy="58" r="5.5"/><circle cx="86" cy="58" r="5.5"/>
    <path d="M25 58H77" stroke="#000" stroke-width="2" stroke-linecap="round" stroke-dasharray="3.3 6"/>
    <circle cx="30" cy="71" r="5"/><circle cx="70" cy="71" r="5"/>
  </mask>
  <path mask="url(#cuts)" fill="${fill}"
    d="M30 5H70A16 16 0 0 1 86 21V76A8 8 0 0 1 78 84V91A4 4 0 0 1 74 95H68A4 4 0 0 1 64 91V84H36V91A4 4 0 0 1 32 95H26A4 4 0 0 1 22 91V84A8 8 0 0 1 14 76V21A16 16 0 0 1 30 5Z"/>`;

const picture = ({ size, share, ground = 'none', fill = GOLD }) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <linearGradient id="gold" x1="0" y1="1" x2="1" y2="0">
      <stop stop-color="#C9A84C"/><stop offset="1" stop-color="#E8C76B"/>
    </linearGradient>
    <rect width="100" height="100" fill="${ground}"/>
    <g transform="translate(${50 - share * 50} ${50 - share * 50}) scale(${share})">${emblem(fill)}</g>
  </svg>`;

const ARTWORK = {
  'icon.png': { size: 1024, share: 0.66, ground: PAGE },
  'icon-foreground.png': { size: 1024, share: 0.48 },
  'icon-monochrome.png': { size: 1024, share: 0.48, fill: '#fff' },
  'icon-notification.png': { size: 96, share: 0.92, fill: '#fff' },
  'emblem.png': { size: 384, share: 1 },
  'favicon.png': { size: 64, share: 0.86, ground: PAGE },
};

const assets = new URL('../assets/', import.meta.url);
await mkdir(assets, { recursive: true });
for (const [name, options] of Object.entries(ARTWORK)) {
  await sharp(Buffer.from(picture(options)))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(name, assets)));
}
