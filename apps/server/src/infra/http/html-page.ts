import { APP_NAME } from '@short-video/contract/app-links';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

export interface Html {
  markup: string;
}

/** Template tag that escapes every interpolated value, except the result of another `html` template. */
export const html = (strings: TemplateStringsArray, ...values: (string | number | Html)[]): Html => {
  const parts = values.map((value) => (typeof value === 'object' ? value.markup : escapeHtml(String(value))));
  return { markup: String.raw({ raw: strings }, ...parts) };
};

export function sendHtmlPage(
  reply: FastifyReply,
  { title, head, body }: { title: string; head?: Html; body: Html },
): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${APP_NAME}</title>
        <style>
          body {
            margin: 0;
            background: #000;
            color: #fff;
            font:
              16px/1.5 system-ui,
              sans-serif;
          }
          main {
            max-width: 26rem;
            margin: 0 auto;
            padding: 2rem 1.25rem;
            overflow-wrap: anywhere;
          }
          p,
          li {
            color: #c9c7d1;
          }
          .button {
            display: block;
            padding: 0.8rem;
            border-radius: 10px;
            background: #b79cff;
            color: #16092e;
            font-weight: 700;
            text-align: center;
            text-decoration: none;
          }
        </style>
        ${head ?? ''}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').header('Cache-Control', 'no-store').send(page.markup);
}
