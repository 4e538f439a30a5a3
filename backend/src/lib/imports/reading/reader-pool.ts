import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { availableParallelism, constants, getPriority, setPriority } from "node:os";
import { MINUTE_MS } from "@rotapin/core/time/intervals";
import { RosterFileError } from "../../roster/errors";
import type { RosterContext, RosterResult } from "../../roster/types";

// One entry for each process, which needs several hundred megabytes. The fractions sum to less
// than 1 because, even at a low priority, readers on every core delay requests.
const CORE_FRACTIONS = [1 / 2, 1 / 4];
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

export interface ReaderRequest {
  bytes: Uint8Array;
  context: RosterContext;
}

export type ReaderResponse =
  | { type: "result"; result: RosterResult }
  | { type: "fileError"; code: RosterFileError["code"]; message: string }
  | { type: "failure"; error: unknown };

/** The exclusive use of one reader, for one read at a time. */
export interface ReaderSlot {
  /** Rejects with `RosterFileError` for an unreadable file. Aborting `signal` stops the work. */
  read(request: ReaderRequest, signal: AbortSignal): Promise<RosterResult>;
  release(): void;
}

export interface RosterReader {
  /** Returns null instead of waiting when every slot is in use. */
  acquireSlot(): ReaderSlot | null;
}

interface ReaderProcess {
  child: ChildProcess;
  /** Aborts when the process exits or cannot be reached. */
  exitSignal: AbortSignal;
}

interface PoolEntry {
  maxThreadCount: number;
  isAcquired: boolean;
  readerProcess?: ReaderProcess;
  idleTimer?: NodeJS.Timeout;
}

function startReaderProcess(workerPath: string, maxThreadCount: number): ReaderProcess {
  const child = fork(workerPath, [String(maxThreadCount)], {
    serialization: "advanced",
    execArgv: workerPath.endsWith(".ts") ? ["--import", "tsx"] : ["--enable-source-maps"],
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const exit = new AbortController();
  child.on("error", (error) => exit.abort(error));
  child.on("exit", (code, signal) => exit.abort(new Error(`Reader exited with ${signal ?? code}`)));
  // Only a privileged process may give a child a higher priority (a lower number) than its own.
  const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
  if (child.pid) setPriority(child.pid, priority);
  child.unref();
  child.channel?.unref();
  return { child, exitSignal: exit.signal };
}

function stopReaderProcess(entry: PoolEntry) {
  entry.readerProcess?.child.kill("SIGKILL");
  entry.readerProcess = undefined;
}

async function sendRequest(
  { child, exitSignal }: ReaderProcess,
  request: ReaderRequest,
  signal: AbortSignal,
): Promise<RosterResult> {
  child.send(request);
  const messages = await once(child, "message", { signal: AbortSignal.any([signal, exitSignal]) });
  const response: ReaderResponse = messages[0];
  if (response.type === "result") return response.result;
  if (response.type === "failure") throw response.error;
  throw new RosterFileError(response.code, response.message);
}

/** Reads rosters in child processes, which start on first use and stop when idle. */
export function createReaderPool(workerPath: string): RosterReader {
  const entries = CORE_FRACTIONS.map((fraction): PoolEntry => ({
    maxThreadCount: Math.ceil(availableParallelism() * fraction),
    isAcquired: false,
  }));

  return {
    acquireSlot() {
      const entry = entries.find(({ isAcquired }) => !isAcquired);
      if (!entry) return null;
      entry.isAcquired = true;
      return {
        async read(request, signal) {
          clearTimeout(entry.idleTimer);
          if (!entry.readerProcess || entry.readerProcess.exitSignal.aborted) {
            entry.readerProcess = startReaderProcess(workerPath, entry.maxThreadCount);
          }
          try {
            return await sendRequest(entry.readerProcess, request, signal);
          } catch (error) {
            if (!(error instanceof RosterFileError)) stopReaderProcess(entry);
            throw error;
          } finally {
            entry.idleTimer = setTimeout(stopReaderProcess, IDLE_TIMEOUT_MS, entry).unref();
          }
        },
        release() {
          entry.isAcquired = false;
        },
      };
    },
  };
}
