import type { JobDefinition } from "../jobs/queue";

export const importJobs: JobDefinition[] = [];
