import { CONFIRMATION_LIFETIME_MINUTES } from '../domain/codes.js';
import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS } from '../pages/design-tokens.js';

const INSTRUCTION = 'Enter this code in Tickback on your phone:';
const VALIDITY = `The code works once and expires in ${CONFIRMATION_LIFETIME_MINUTES} minutes.`;
const WARNING =
  'Never give this code to anyone: it opens your lists. If you didn’t ask for it, ignore this e-mail and nothing will change.';

export function renderConfirmationMail(code: string, linkUrl: string) {
  const paragraphs = [
    INSTRUCTION,
    code,
    `Or open this link on your phone:\n${linkUrl}`,
    VALIDITY,
    WARNING,
  ];
  return {
    subject: 'Confirm your e-mail for Tickback',
    text: `${paragraphs.join('\n\n')}\n`,
    html: renderHtml(code, linkUrl),
  };
}

// Many mail clients drop <style>, so the light theme is inline and only the dark theme is in it.
function renderHtml(code: string, linkUrl: string): string {
  const light = LIGHT_COLORS;
  const dark = DARK_COLORS;
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Confirm your e-mail</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: ${dark.background} !important; color: ${dark.onSurface} !important; }
  .card { background: ${dark.surface} !important; border-color: ${dark.outlineVariant} !important; }
  .code { background: ${dark.surfaceVariant} !important; }
  .secondary { color: ${dark.onSurfaceVariant} !important; }
  .button { background: ${dark.primary} !important; color: ${dark.onPrimary} !important; }
}
</style>
</head>
<body class="page" style="margin:0;padding:32px 16px;background:${light.background};color:${light.onSurface};font:16px/1.5 ${FONT_FAMILY};text-align:center">
<div style="max-width:420px;margin:0 auto">
<p style="margin:0 0 20px;font-size:18px;font-weight:600">Tickback</p>
<div class="card" style="padding:32px 20px 24px;border:1px solid ${light.outlineVariant};border-radius:24px;background:${light.surface}">
<h1 style="margin:0 0 8px;font-size:24px;font-weight:600;line-height:1.25">Confirm your e-mail</h1>
<p class="secondary" style="margin:0;color:${light.onSurfaceVariant}">${INSTRUCTION}</p>
<p class="code" style="margin:24px 0 12px;padding:16px 0 16px 5px;border-radius:14px;background:${light.surfaceVariant};font-size:26px;font-weight:600;letter-spacing:5px">${code}</p>
<a class="button" href="${linkUrl}" style="display:block;padding:14px 16px;border-radius:14px;background:${light.primary};color:${light.onPrimary};font-weight:600;text-decoration:none">Open in Tickback</a>
<p class="secondary" style="margin:16px 0 0;font-size:14px;color:${light.onSurfaceVariant}">${VALIDITY}</p>
</div>
<p class="secondary" style="margin:20px 12px 0;font-size:14px;color:${light.onSurfaceVariant}">${WARNING}</p>
</div>
</body>
</html>
`;
}
