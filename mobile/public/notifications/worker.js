// Passes a clicked notification to the most recently used tab, or opens the inbox if there is none.
async function openNotification(notification) {
  notification.close();
  const [client] = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  if (!client) return self.clients.openWindow("/app/alerts");
  client.postMessage(notification.data);
  return client.focus();
}

self.addEventListener("notificationclick", (event) => {
  event.waitUntil(openNotification(event.notification));
});
