import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

const MOBILE_DIRECTORY = path.join(import.meta.dirname, "../mobile");
const POLL_INTERVAL_MS = 250;

interface MetroOptions {
  port: number;
  lanAddress: string;
  apiUrl: string;
}

/** Starts Expo's development server, which bundles the app for browsers and Expo Go. */
export function startMetro({ port, lanAddress, apiUrl }: MetroOptions) {
  const expoCliPath = createRequire(`${MOBILE_DIRECTORY}/`).resolve("expo/bin/cli");
  const child = spawn(process.execPath, [expoCliPath, "start", "--go", "--port", String(port)], {
    cwd: MOBILE_DIRECTORY,
    // Expo's own banner names an address that has no API behind it; its errors go to stderr.
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      BROWSER: "none",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
  });
  process.on("exit", () => child.kill());
  const exited = once(child, "exit").then(([exitCode]): number => exitCode ?? 0);

  const isReady = () =>
    fetch(`http://localhost:${port}/status`).then(
      (response) => response.ok,
      () => false,
    );

  return {
    exited,
    async waitUntilReady() {
      while (!(await isReady())) await sleep(POLL_INTERVAL_MS);
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}
