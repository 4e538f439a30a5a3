import { describeAlert } from "@rotapin/core/alerts/wording";
import type { Alert } from "@rotapin/core/schemas/alerts";

const MAX_MAIL_ALERTS = 50;
// Three segments of a concatenated SMS.
const MAX_SMS_LENGTH = 459;

interface MessageOptions {
  publicUrl: string;
  uses24HourClock: boolean;
}

function buildSubject(alerts: Alert[], uses24HourClock: boolean): string {
  const teamNames = [...new Set(alerts.map(({ teamName }) => teamName))];
  const sender = teamNames.length === 1 ? teamNames[0] : "Rotapin";
  const [alert, ...olderAlerts] = alerts;
  const text = alert && olderAlerts.length === 0 ? describeAlert(alert, uses24HourClock) : null;
  // A title such as "Your shift starts 1 h later" would mislead once the shift has changed again.
  const isCurrent = text?.items.every(({ update }) => update === null);
  return `${sender}: ${text && isCurrent ? text.title : "Your shifts changed"}`;
}

function formatMailSection({ title, body, teamName, actorName }: Alert): string {
  const origin = actorName ? `${teamName}, by ${actorName}` : teamName;
  return [`${title} (${origin})`, body].filter(Boolean).join("\n");
}

/** Sends all of the alerts or only the subject: a truncated text could omit the newer time. */
function buildSmsText(alerts: Alert[], subject: string, publicUrl: string): string {
  const sections = alerts.map(({ teamName, title, body }) => `${teamName}: ${title}. ${body}`);
  // The en dash is not in the GSM alphabet, and would halve the capacity of every segment.
  const text = [...sections, publicUrl].join("\n").replaceAll(" – ", "-");
  return text.length <= MAX_SMS_LENGTH ? text : `${subject}. Check your times: ${publicUrl}`;
}

/** Builds the e-mail and the SMS for one person's unseen `alerts`, which are newest first. */
export function buildFallbackMessage(
  alerts: Alert[],
  { publicUrl, uses24HourClock }: MessageOptions,
): { subject: string; text: string; smsText: string } {
  const subject = buildSubject(alerts, uses24HourClock);
  const paragraphs = alerts.slice(0, MAX_MAIL_ALERTS).map(formatMailSection);
  if (alerts.length > 1) paragraphs.unshift("Here is what changed, newest first.");
  if (alerts.length > MAX_MAIL_ALERTS) paragraphs.push("There are more changes in the app.");
  paragraphs.push(
    `See your current schedule: ${publicUrl}`,
    "Rotapin sent this because you hadn't seen it in the app. You can turn these e-mails off in Settings.",
  );
  return {
    subject,
    text: paragraphs.join("\n\n"),
    smsText: buildSmsText(alerts, subject, publicUrl),
  };
}
