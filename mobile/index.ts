import "@/lib/configure-zod";
import "./global.css";
import "@/theme/document.css";
import { create as createHttpClient } from "axios";
import { registerRootComponent } from "expo";
import { App } from "@/App";
import { getApiUrl } from "@/lib/device/api-url";
import { createDeviceNotifier } from "@/lib/device/notifier";
import { openDeviceSocket } from "@/lib/device/socket";
import { deviceTokenStore } from "@/lib/device/token-store";
import { configureServices } from "@/lib/services";

configureServices({
  apiUrl: getApiUrl(),
  httpClient: createHttpClient(),
  notifier: createDeviceNotifier(),
  openSocket: openDeviceSocket,
  tokenStore: deviceTokenStore,
});

registerRootComponent(App);
