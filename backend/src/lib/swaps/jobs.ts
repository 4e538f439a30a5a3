import type { JobDefinition } from "../jobs/queue";

export const swapJobs: JobDefinition[] = [];
