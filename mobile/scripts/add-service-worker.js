// Makes the exported web app open offline. Only the export gets a service worker, because the
// development server has no fixed set of files to precache.
const { readFile, writeFile } = require("node:fs/promises");
const { generateSW } = require("workbox-build");

const OUTPUT_DIRECTORY = "dist";
const PAGE_PATH = `${OUTPUT_DIRECTORY}/index.html`;
const REGISTRATION_TAG = '<script src="/register-service-worker.js" defer></script>';

// Workbox copies these functions into sw.js as text, so they cannot refer to this module's scope.
const unreachableServerPlugin = {
  requestWillFetch: async ({ request }) =>
    new Request(request, { signal: AbortSignal.timeout(5000) }),
  fetchDidSucceed: async ({ response }) => {
    if (response.status >= 500) throw new Error(`Page request returned status ${response.status}`);
    return response;
  },
};

async function addServiceWorker() {
  const page = await readFile(PAGE_PATH, "utf8");
  await writeFile(PAGE_PATH, page.replace("</body>", `${REGISTRATION_TAG}</body>`));

  const { warnings } = await generateSW({
    globDirectory: OUTPUT_DIRECTORY,
    globPatterns: ["**/*.{html,js,css,woff2,ico}", "assets/assets/*"],
    swDest: `${OUTPUT_DIRECTORY}/sw.js`,
    // Files with a content hash come from the HTTP cache instead of being downloaded twice.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 10_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    // Pages come from the network when possible, so a new release is used on the next load.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request, url }) =>
          request.mode === "navigate" && /^\/(app\b|join\/|$)/.test(url.pathname),
        handler: "NetworkOnly",
        options: {
          plugins: [unreachableServerPlugin],
          precacheFallback: { fallbackURL: "/index.html" },
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

addServiceWorker();
