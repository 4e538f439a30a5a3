import type { JobDefinition } from "../jobs/queue";

export const alertJobs: JobDefinition[] = [];
