import { createHash } from 'node:crypto';
import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS } from './design-tokens.js';

function toCssVariables(colors: typeof LIGHT_COLORS): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

export const STYLESHEET = `
:root { color-scheme: light dark; ${toCssVariables(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${toCssVariables(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; place-items: center; min-height: 100dvh; padding: 24px 16px;
  background: var(--background); color: var(--onSurface);
  font: 1rem/1.5 ${FONT_FAMILY}; text-align: center;
}
main { width: 100%; max-width: 400px; }
header {
  display: flex; align-items: center; justify-content: center; gap: 10px; margin-bottom: 24px;
  font-size: 1.125rem; font-weight: 600;
}
header rect { fill: var(--primary); }
header svg { fill: var(--onPrimary); }
header path { stroke: var(--onPrimary); stroke-linecap: round; stroke-linejoin: round; }
section {
  padding: 32px 20px 24px; border: 1px solid var(--outlineVariant); border-radius: 24px;
  background: var(--surface);
}
h1 { margin-bottom: 8px; font-size: 1.5rem; font-weight: 600; line-height: 1.25; text-wrap: balance; }
p { color: var(--onSurfaceVariant); text-wrap: balance; }
.code {
  margin: 24px 0 12px; padding: 16px 0 16px 0.2em; border-radius: 14px;
  background: var(--surfaceVariant); color: var(--onSurface);
  font-size: clamp(1.5rem, 8vw, 2.125rem); font-weight: 600; letter-spacing: 0.2em;
  overflow-wrap: anywhere; -webkit-user-select: all; user-select: all;
}
a {
  display: grid; place-items: center; min-height: 52px; padding: 8px 16px; border-radius: 14px;
  background: var(--primary); color: var(--onPrimary); font-weight: 600; text-decoration: none;
}
a:hover, a:active { opacity: 0.88; }
a:focus-visible { outline: 2px solid var(--primary); outline-offset: 3px; }
footer { margin: 20px 12px 0; font-size: 0.875rem; }
`;

/** The Content-Security-Policy source that allows this stylesheet inline, and no other. */
export const STYLESHEET_CSP_SOURCE = `'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`;
