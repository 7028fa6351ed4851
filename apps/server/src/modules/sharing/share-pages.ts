import { APP_NAME, createAppUrl } from '@short-video/contract/app-links';
import { getProfilePath, getVideoPath } from '@short-video/contract/sharing';
import type { UserSummary } from '@short-video/contract/users';
import type { Video } from '@short-video/contract/videos';
import type { Context } from '../../context';
import { html, type Html } from '../../infra/http/html-page';
import { getProfile } from '../users/users.service';
import { listUserVideos } from '../videos/video-lists.service';
import { getVideo } from '../videos/videos.service';

const PROFILE_VIDEO_COUNT = 9;

export interface SharePage {
  title: string;
  head?: Html;
  body: Html;
}

const pageStyle = html`<style>
  a {
    color: inherit;
    text-decoration: none;
  }
  h1 {
    margin: 0;
    font-size: 1.1rem;
  }
  p {
    white-space: pre-wrap;
  }
  video {
    display: block;
    width: 100%;
    max-height: 65vh;
    margin-bottom: 1rem;
    border-radius: 10px;
    background: #17161b;
  }
  .user {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    margin-bottom: 1rem;
  }
  .user img {
    width: 3rem;
    height: 3rem;
    border-radius: 50%;
  }
  .grid {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 1px;
    margin-top: 1rem;
  }
  .grid img {
    display: block;
    width: 100%;
    aspect-ratio: 3 / 4;
    object-fit: cover;
  }
</style>`;

function joinHtml(parts: Html[]): Html {
  return { markup: parts.map((part) => part.markup).join('') };
}

/** Leaves out the OpenGraph properties that are null or empty. */
function renderHead(openGraph: Record<string, string | number | null>): Html {
  const tags = Object.entries({ site_name: APP_NAME, ...openGraph }).flatMap(([name, value]) =>
    value ? html`<meta property="og:${name}" content="${value}" />` : [],
  );
  return joinHtml([...tags, pageStyle]);
}

function renderUser({ id, name, handle, photoUrl }: UserSummary): Html {
  return html`<a class="user" href="${getProfilePath(id)}">
    ${photoUrl ? html`<img src="${photoUrl}" alt="" />` : ''}
    <div>
      <h1 dir="auto">${name}</h1>
      @${handle}
    </div>
  </a>`;
}

function renderTile({ id, coverUrl, caption }: Video): Html {
  return html`<a href="${getVideoPath(id)}"><img src="${coverUrl ?? ''}" alt="${caption || 'Video'}" /></a>`;
}

function renderAppButton(path: string): Html {
  return html`<a class="button" href="${createAppUrl(path)}">Open in the app</a>`;
}

export async function createVideoPage(context: Context, videoId: string): Promise<SharePage> {
  const { author, caption, mediaUrl, coverUrl, width, height } = await getVideo(context, { viewerId: null, videoId });
  const title = `Video by ${author.name}`;
  const path = getVideoPath(videoId);
  return {
    title,
    head: renderHead({
      type: 'video.other',
      url: context.config.PUBLIC_URL + path,
      title,
      description: caption,
      image: coverUrl,
      video: mediaUrl,
      'video:type': 'video/mp4',
      'video:width': width,
      'video:height': height,
    }),
    body: html`${renderUser(author)}
      <video src="${mediaUrl ?? ''}" poster="${coverUrl ?? ''}" controls autoplay muted loop playsinline></video>
      ${renderAppButton(path)}
      <p dir="auto">${caption}</p>`,
  };
}

export async function createProfilePage(context: Context, userId: string): Promise<SharePage> {
  const profile = await getProfile(context, { viewerId: null, userId });
  const videos = await listUserVideos(context, { viewerId: null, userId, query: { limit: PROFILE_VIDEO_COUNT } });
  const title = `${profile.name} (@${profile.handle})`;
  const path = getProfilePath(userId);
  return {
    title,
    head: renderHead({
      type: 'profile',
      url: context.config.PUBLIC_URL + path,
      title,
      description: profile.bio,
      image: profile.photoUrl,
    }),
    body: html`${renderUser(profile)}
      <p dir="auto">${profile.bio}</p>
      ${renderAppButton(path)}
      <div class="grid">${joinHtml(videos.items.map(renderTile))}</div>`,
  };
}

/** The same for private and for missing content. A member of the audience can still open it in the app. */
export function createUnavailablePage(path: string): SharePage {
  return {
    title: 'Not available',
    body: html`<h1>This isn’t available</h1>
      <p>It may be private, or it may have been removed.</p>
      ${renderAppButton(path)}`,
  };
}
