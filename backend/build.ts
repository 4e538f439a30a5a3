import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { build } from "esbuild";
import packageJson from "./package.json" with { type: "json" };

const OUTPUT_DIRECTORY = "dist";
const WEB_DIRECTORY = path.join(OUTPUT_DIRECTORY, "web");

async function bundleServer() {
  await build({
    entryPoints: ["src/index.ts", "src/reader-worker.ts"],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    splitting: true,
    sourcemap: true,
    platform: "node",
    format: "esm",
    target: "node20",
    // Workspace packages are TypeScript source, so only they are bundled.
    external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith("@rotapin/")),
  });
}

async function writeCompressedCopies(filePath: string) {
  const content = await readFile(filePath);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 11 };
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, { params }));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function copyWebApp() {
  await cp("../mobile/dist", WEB_DIRECTORY, { recursive: true });
  const fileNames = await readdir(WEB_DIRECTORY, { recursive: true });
  await Promise.all(
    fileNames
      .filter((name) => /\.(js|css|html|ico)$/.test(name))
      .map((name) => writeCompressedCopies(path.join(WEB_DIRECTORY, name))),
  );
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await bundleServer();
await copyWebApp();
