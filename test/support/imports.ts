import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;

export function buildImportForm(team, content, fileName = "schedule.csv", type = "") {
  const form = new FormData();
  form.append("teamId", team.id);
  form.append("file", new Blob([content], { type }), fileName);
  return form;
}

/** Resolves to the import once it is ready or failed, which the server guarantees within 60 s. */
export async function waitForImport(admin, id, pollIntervalMs = POLL_INTERVAL_MS) {
  for (;;) {
    const job = await admin.get(`/imports/${id}`);
    if (job.status !== "uploaded" && job.status !== "processing") return job;
    await delay(pollIntervalMs);
  }
}

export async function importFile(admin, team, content, fileName?) {
  const { id } = await admin.post("/imports", buildImportForm(team, content, fileName));
  return waitForImport(admin, id);
}

/** Publishes as the app does, confirming the removals that `job` shows. */
export function publishReviewed(admin, job) {
  return admin.post(`/imports/${job.id}/publish?fingerprint=${job.review.fingerprint}`);
}
