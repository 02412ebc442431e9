import { LIMITS } from '@flashcard-quiz/core/limits';
import escapeHtml from 'escape-html';
import express, { type Router } from 'express';
import type { Config } from '../../config';

const STYLE = `
  :root { color-scheme: light dark; --ground: #F7F0E3; --ink: #2A1C22; --accent: #8E1F5B; }
  @media (prefers-color-scheme: dark) { :root { --ground: #1B1518; --ink: #F5ECE2; --accent: #F2A1CB; } }
  body { max-width: 40rem; margin: 0 auto; padding: 24px; background: var(--ground); color: var(--ink);
    font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
  h1 { font-size: 1.75rem; line-height: 1.2; }
  h2 { font-size: 1.125rem; margin: 2rem 0 0; }
  li { margin: 0.5rem 0; }
  a { color: var(--accent); }
  header a { display: inline-block; padding: 12px 0; font-weight: 600; text-decoration: none; }`;

function page(title: string, body: string, { operatorContact }: Config) {
  const contact = operatorContact
    ? `Write to the people who run this server: <strong>${escapeHtml(operatorContact)}</strong>`
    : 'The people who run this server have given no contact. Ask whoever gave you its address.';
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Flashcard Quiz</title>
<style>${STYLE}</style>
<header><a href="/"><span aria-hidden="true">◆</span> Flashcard Quiz</a></header>
<main>
<h1>${title}</h1>
${body}
<h2>Questions and requests</h2>
<p>${contact}</p>
</main>
</html>`;
}

const GOOGLE_NOTICE = `
<li><strong>Google</strong> learns that you use this app if you sign in with it, and the website's
sign-in page loads Google's button. We keep your name and an account number from Google, and not
your email address.</li>`;

const privacyNotice = ({ googleClientIds }: Config) => `
<p>We keep what you study so that it is on all your devices. There are no ads and no trackers, and
we sell nothing about you.</p>
<h2>What we keep</h2>
<ul>
<li><strong>Your account:</strong> your username, name, time zone and plan. Your password and
recovery code are kept only as hashes, from which they cannot be read.</li>
<li><strong>Your work:</strong> folders, decks, cards, ratings, quiz answers, the days you studied,
tutor chats and how often you used the AI. Things in the Trash are erased after
${LIMITS.trashDays} days.</li>
<li><strong>Files that you upload</strong> to make cards, for ${LIMITS.uploadKeptDays} days.</li>
<li><strong>Your devices:</strong> the kind of each one that is signed in, and when it was last
used. A hash of your network address is kept for up to two hours, to stop password guessing.</li>
</ul>
<p>Without an account, your work stays on your device. The website sets one cookie, which keeps you
signed in.</p>
<h2>Who can see it</h2>
<ul>
<li><strong>Other students</strong> see only what you choose to share, with your name.</li>
<li><strong>The people who run this server</strong> can reach its database. The AI runs on
machines that they choose, and this app does not train it on your work.</li>
${googleClientIds.length > 0 ? GOOGLE_NOTICE : ''}
</ul>
<h2>What you can do</h2>
<p>In <a href="/profile">Profile</a> you can correct your name, download your data, sign any device
out and <a href="/delete-account">delete your account</a>. If you are under 18, read this page with
a parent or guardian. In the Philippines, you can also complain to the National Privacy
Commission.</p>`;

const DELETION_GUIDE = `
<p>You can do it yourself, in the app or on this website.</p>
<ol>
<li><a href="/sign-in">Sign in</a> and open <a href="/profile">Profile</a>.</li>
<li>To keep a copy of your work, choose <strong>Download my data</strong>.</li>
<li>Choose <strong>Delete account</strong>, type DELETE and confirm.</li>
</ol>
<h2>What happens</h2>
<ul>
<li>At once, every device is signed out and everything that you shared is hidden.</li>
<li>Your account, decks, cards, history, tutor chats and files are then erased from the server,
usually within minutes and always within 30 days. This cannot be undone.</li>
<li>Only your account's random number is kept, so that restoring a backup cannot bring the account
back. Older backups hold your data until the people who run this server discard them.</li>
<li>The device that you use is cleared. On your other devices, sign out to clear their copies.</li>
</ul>
<h2>If you cannot sign in</h2>
<p>Choose <strong>Forgot password</strong> and use your recovery code, or write to the contact
below. See also the <a href="/privacy">privacy notice</a>.</p>`;

/** Plain HTML, so that they open with no account and no script. */
export function createPublicPages(config: Config): Router {
  const pages = {
    '/privacy': page('Privacy notice', privacyNotice(config), config),
    '/delete-account': page('Delete your account', DELETION_GUIDE, config),
  };
  const router = express.Router();
  for (const [path, html] of Object.entries(pages)) {
    router.get(path, (_, response) => response.set('cache-control', 'no-cache').send(html));
  }
  return router;
}
