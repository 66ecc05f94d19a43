import type { App } from 'firebase-admin/app';
import type { Addresses } from '../addresses';
import type { StandIns } from './index';

export interface Site {
  standIns: StandIns;
  addresses: Addresses;
  app: App;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 Inter, system-ui, sans-serif }
  body { margin: 0; background: light-dark(#f1f2f6, #17171c) }
  main { max-width: 420px; margin: auto; padding: 32px 16px }
  section { margin: 12px 0; padding: 16px; border-radius: 16px; background: light-dark(#fff, #2a2c35) }
  button { width: 100%; min-height: 50px; margin-top: 12px; border: 0; border-radius: 12px; font: inherit; font-weight: 700; cursor: pointer }
  button.main { background: #1f5391; color: #fff }`;

export function page(title: string, bodyHtml: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title><style>${STYLE}</style><main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main></html>`;
}
