// Browsers offer service workers only on HTTPS and loopback origins.
navigator.serviceWorker?.register("/sw.js");
