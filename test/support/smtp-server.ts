import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

/** Starts a real SMTP server on loopback that collects `{ to, subject, text }` in `outbox`. */
export async function startSmtpServer(port = 0) {
  const outbox = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      outbox.push({ to: session.envelope.rcptTo[0].address, subject, text });
      callback();
    },
  });
  // A killed server process resets its connections.
  smtpServer.on("error", () => {});
  const listener = smtpServer.listen(port, "127.0.0.1");
  await once(listener, "listening");
  return {
    port: listener.address().port,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    outbox,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
