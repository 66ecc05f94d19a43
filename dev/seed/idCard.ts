import { escapeHtml } from '../standIns/site';
import { paint, repeat } from './art/canvas';

/** A card that no state issues, marked as a specimen. */
export function drawIdCard(portrait: Buffer, legalName: string, dob: string): Promise<Buffer> {
  const line = (y: number, label: string, value: string): string =>
    `<text x="500" y="${y}" font-size="24" fill="#4a5670">${label}</text><text x="500" y="${y + 48}" font-size="40" font-weight="700">${escapeHtml(value)}</text>`;
  return paint(`<rect width="1200" height="800" fill="#5b4636"/>
    <g transform="rotate(-2 600 400)" font-family="sans-serif">
      <rect x="90" y="90" width="1020" height="620" rx="36" fill="#eef2f8"/>
      ${repeat(7, (wave) => `<path d="M90 ${300 + wave * 52}q255 -70 510 0t510 0" fill="none" stroke="#d5ddee" stroke-width="3"/>`)}
      <path d="M90 210v-84a36 36 0 0 1 36-36h948a36 36 0 0 1 36 36v84z" fill="#1f5391"/>
      <text x="135" y="168" font-size="44" font-weight="700" fill="#fff">SPECIMEN IDENTITY CARD</text>
      <image x="135" y="255" width="320" height="400" preserveAspectRatio="xMidYMid slice" href="data:image/jpeg;base64,${portrait.toString('base64')}"/>
      ${line(300, 'NAME', legalName)}${line(430, 'DATE OF BIRTH', dob)}${line(560, 'ISSUED BY', 'Sample data')}
    </g>`);
}
