globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));
const { openDeviceSocket } = jest.requireActual("@/lib/device/socket");

test("the phone's socket sends the token as a bearer header", () => {
  openDeviceSocket("ws://127.0.0.1/chat", "secret", {});

  expect(WebSocket).toHaveBeenCalledWith("ws://127.0.0.1/chat", undefined, {
    headers: { Authorization: "Bearer secret" },
  });
});

test("a socket that was closed during its handshake is closed again when it opens", () => {
  openDeviceSocket("ws://127.0.0.1/chat", "secret", {}).close();
  const webSocket = WebSocket.mock.results.at(-1).value;

  webSocket.onopen();

  expect(webSocket.close).toHaveBeenCalledTimes(2);
});
