import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH; set CHROMIUM_PATH");
  return executablePath;
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      // Each window would otherwise start a renderer for browser UI that is never shown.
      "--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup," +
        "PreloadTopChromeWebUI,InitialWebUI,WebUIReloadButton,PaintHolding,MediaRouter," +
        "OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch",
    ],
  };
}
