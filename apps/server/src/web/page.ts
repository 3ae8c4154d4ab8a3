import type { FastifyReply } from 'fastify';

/** A plain page that needs no script. `title` and `content` are HTML: never pass a user's text. */
export function sendPage(reply: FastifyReply, title: string, content: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<style>
  body { font: 17px/1.55 system-ui, sans-serif; max-width: 40rem; margin: 0 auto; padding: 24px; }
  h1 { font-size: 28px; line-height: 1.2; }
  h2 { font-size: 20px; margin-top: 32px; }
</style>
</head>
<body><main><h1>${title}</h1>${content}</main></body>
</html>`);
}
