import { STYLESHEET } from './stylesheet.js';

const LOGO = `<svg width="36" height="36" viewBox="0 0 1024 1024" aria-hidden="true">
<rect width="1024" height="1024" rx="260"/>
<path d="M386 520 478 612 706 324A270 270 0 1 0 764 609" fill="none" stroke-width="68"/>
<path d="M692 600 781 516 834 628Z" stroke-width="28"/>
</svg>`;

/** Every value is inserted as HTML: pass only fixed text and codes that `parseCode` returned. */
interface Page {
  title: string;
  description: string;
  action?: { code: string; appUrl: string };
  footnote: string;
}

export function renderInvitePage(code: string): string {
  return renderPage({
    title: 'You’re invited to a shared list',
    description: 'Join it in Tickback. No sign-up needed.',
    action: { code, appUrl: `tickback://join/${code}` },
    footnote:
      'Nothing happens? Install Tickback on your phone, choose “Join with code” and enter this code.',
  });
}

export function renderEmailLinkPage(code: string): string {
  return renderPage({
    title: 'Confirm your e\u2011mail',
    description: 'Finish in Tickback, on the phone where you entered your address.',
    action: { code, appUrl: `tickback://link-email/${code}` },
    footnote:
      'On another device? Type this code into Tickback on your phone. Never give it to anyone else.',
  });
}

export function renderInvalidLinkPage(): string {
  return renderPage({
    title: 'This link is incomplete',
    description: 'Part of it may have been cut off when it was copied.',
    footnote: 'Open the link from the original message, or type its code into Tickback.',
  });
}

function renderPage({ title, description, action, footnote }: Page): string {
  const actionHtml = action
    ? `<p class="code" translate="no">${action.code}</p><a href="${action.appUrl}">Open in Tickback</a>`
    : '';
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta property="og:site_name" content="Tickback">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${description}">
<title>${title} · Tickback</title>
<style>${STYLESHEET}</style>
</head>
<body>
<main>
<header>${LOGO}Tickback</header>
<section><h1>${title}</h1><p>${description}</p>${actionHtml}</section>
<footer><p>${footnote}</p></footer>
</main>
</body>
</html>
`;
}
