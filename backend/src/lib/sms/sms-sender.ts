const GATEWAY_TIMEOUT_MS = 10_000;

interface Sms {
  /** An E.164 number. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** Resolves once the gateway has accepted the message. */
  send(sms: Sms): Promise<void>;
}

export function createGatewaySmsSender(gatewayUrl: string, token: string): SmsSender {
  return {
    async send({ to, text }) {
      const response = await fetch(gatewayUrl, {
        method: "POST",
        headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
        body: JSON.stringify({ to, text }),
        redirect: "error",
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
    },
  };
}
