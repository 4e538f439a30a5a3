// Entry point of the child processes in lib/imports/reading/reader-pool.ts.
import type { ReaderRequest, ReaderResponse } from "./lib/imports/reading/reader-pool";
import { readRoster } from "./lib/roster";
import { RosterFileError } from "./lib/roster/errors";
import { setMaxThreadCount } from "./lib/roster/ocr/models";

setMaxThreadCount(Number(process.argv[2]));

async function handleRequest({ bytes, context }: ReaderRequest): Promise<ReaderResponse> {
  try {
    return { type: "result", result: await readRoster(bytes, context) };
  } catch (error) {
    if (!(error instanceof RosterFileError)) return { type: "failure", error };
    return { type: "fileError", code: error.code, message: error.message };
  }
}

process.on("message", async (request: ReaderRequest) => {
  process.send?.(await handleRequest(request));
});
// The channel closes when the server exits, even if the server is killed.
process.on("disconnect", () => process.exit());
