import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { fastifyStatic } from '@fastify/static';
import type { Language } from '@noriba/contract';
import type { FastifyInstance } from 'fastify';
import { html, type Content, type Html } from './html';

const { resolve } = createRequire(import.meta.url);

/** The style sheets, the app's mark and typeface, and htmx, all from this project. */
export async function serveAssets(host: FastifyInstance): Promise<void> {
  await host.register(fastifyStatic, {
    prefix: '/assets/',
    root: [
      fileURLToPath(new URL('assets', import.meta.url)),
      fileURLToPath(new URL('../../mobile/assets/images', import.meta.url)),
      dirname(resolve('@expo-google-fonts/inter')),
      dirname(resolve('htmx.org')),
    ],
  });
}

export function page(parts: { title: string; language: Language; head?: Html }, body: Content): Html {
  return html`<!doctype html>
    <html lang="${parts.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${parts.title}</title>
        <link rel="icon" href="/assets/mark.png" />
        <link rel="stylesheet" href="/assets/base.css" />
        ${parts.head}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

export function masthead(title: string, subtitle: string, badge: string): Html {
  return html`<header class="row masthead">
    <img src="/assets/mark.png" alt="" width="40" height="40" />
    <div class="grow">
      <h1>${title}</h1>
      <p class="quiet">${subtitle}</p>
    </div>
    <span class="pill brand">${badge}</span>
  </header>`;
}
