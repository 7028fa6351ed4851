import { MIN_AGE_YEARS } from '@short-video/contract/auth';
import { html } from '../../infra/http/html-page';

/** Shown unless the operator sets TERMS_URL. */
export const defaultTermsPage = {
  title: 'Community terms',
  body: html`<h1>Community terms</h1>
    <ul>
      <li>You must be at least ${MIN_AGE_YEARS} years old.</li>
      <li>
        Post only what you made or have permission to share. It stays yours, and you let this community store it and
        show it to the audience you choose.
      </li>
      <li>No harassment, hate, threats, sexual content, scams, spam or anything illegal.</li>
      <li>Moderators can remove content and suspend accounts that break these terms.</li>
      <li>You can delete your posts or your account at any time.</li>
    </ul>`,
};
