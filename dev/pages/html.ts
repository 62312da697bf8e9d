import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

export interface Html {
  readonly markup: string;
}

export type Content = Html | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(render).join('');
  return typeof content === 'object' ? content.markup : escapeHtml(String(content));
}

/** A template in which every value is escaped, unless another such template made it. */
export function html(strings: TemplateStringsArray, ...values: Content[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(render)) };
}

export function sendHtml(reply: FastifyReply, content: Content): FastifyReply {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(render(content));
}
