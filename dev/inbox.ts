import { once } from "node:events";
import { createServer } from "node:http";

const MAX_MESSAGE_COUNT = 50;

/** The stand-in for mail and SMS. It prints each message and lists them on a loopback-only page. */
export async function startInbox(port: number) {
  const entries: string[] = [];
  const server = createServer((request, response) => {
    // Another Host value means that a web page reached this port through DNS rebinding.
    if (!/^(localhost|127\.0\.0\.1):/.test(request.headers.host ?? "")) {
      return void response.writeHead(403).end();
    }
    response.writeHead(200, { "Content-Type": "text/plain; charset=utf-8", Refresh: "3" });
    response.end(["Rotapin mail and SMS, newest first", ...entries].join("\n\n---\n\n"));
  });
  await once(server.listen(port, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${port}`,
    async send({ to, subject, text }: { to: string; subject?: string; text: string }) {
      console.log(`To ${to}: ${subject ?? text}`);
      entries.unshift(`${new Date().toLocaleTimeString()}, to ${to}\n\n${text}`);
      entries.splice(MAX_MESSAGE_COUNT);
    },
  };
}
