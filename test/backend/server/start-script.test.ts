import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { scripts } from "../../../package.json";

const DRAINED_EXIT_CODE = 42;
const STAND_IN_SERVER = `
  process.on("SIGTERM", () => process.exit(${DRAINED_EXIT_CODE}));
  setTimeout(() => {}, 30_000);
  console.log("Server is listening");`;

test("SIGTERM to npm start reaches the server", async () => {
  const directory = await mkdtemp(path.join(tmpdir(), "rotapin-start-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  await mkdir(path.join(directory, "backend/dist"), { recursive: true });
  await writeFile(path.join(directory, "backend/dist/index.js"), STAND_IN_SERVER);
  await writeFile(path.join(directory, "package.json"), JSON.stringify({ scripts }));

  const npm = spawn("npm", ["start", "--silent"], { cwd: directory });
  await once(npm.stdout, "data");
  npm.kill("SIGTERM");

  const [exitCode] = await once(npm, "exit");
  expect(exitCode).toBe(DRAINED_EXIT_CODE);
});
