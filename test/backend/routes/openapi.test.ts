import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "../../..");

const readJson = async (filePath) => JSON.parse(await readFile(filePath, "utf8"));

test("docs/openapi.json describes the current routes", async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "rotapin-openapi-"));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const outputPath = path.join(outputDirectory, "openapi.json");

  await promisify(execFile)(process.execPath, ["--import", "tsx", "dev/openapi.ts", outputPath], {
    cwd: ROOT_DIRECTORY,
  });

  const storedDocument = await readJson(path.join(ROOT_DIRECTORY, "docs/openapi.json"));
  expect(storedDocument, "Run `npm run openapi`").toEqual(await readJson(outputPath));
});
