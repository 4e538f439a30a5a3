import type { Server } from "node:http";
import type { ServerContext } from "../../context";

export const startRealtime: (
  context: ServerContext,
  httpServer: Server,
) => Promise<{ stop(): Promise<void> }> = async () => ({ stop: async () => {} });
