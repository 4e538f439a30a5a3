test("the phone's socket sends the token as a bearer header", () => {
  globalThis.WebSocket = jest.fn();
  const { openDeviceSocket } = jest.requireActual("@/lib/device/socket");
  openDeviceSocket("ws://127.0.0.1/chat", "secret", {});

  expect(WebSocket).toHaveBeenCalledWith("ws://127.0.0.1/chat", undefined, {
    headers: { Authorization: "Bearer secret" },
  });
});
