import { generateEmail, getSignInCode } from "../factories";
import { ALL_CALLERS, SIGNED_IN_USERS } from "./callers";

export const accountCases = [
  { route: "GET /health", allowedCallers: ALL_CALLERS, prepare: () => ({}) },
  { route: "GET /config", allowedCallers: ALL_CALLERS, prepare: () => ({}) },
  {
    route: "POST /auth/code",
    allowedCallers: ALL_CALLERS,
    prepare: () => ({ body: { contact: generateEmail(), region: "GB" } }),
  },
  {
    route: "POST /auth/verify",
    allowedCallers: ALL_CALLERS,
    async prepare({ server, anonymous }) {
      const contact = generateEmail();
      await anonymous.post("/auth/code", { contact });
      return { body: { contact, region: "GB", code: getSignInCode(server, contact) } };
    },
  },
  {
    route: "POST /auth/sign-out",
    allowedCallers: SIGNED_IN_USERS,
    isDestructive: true,
    prepare: () => ({}),
  },
  { route: "GET /me", allowedCallers: SIGNED_IN_USERS, prepare: () => ({}) },
  {
    route: "PATCH /me",
    allowedCallers: SIGNED_IN_USERS,
    prepare: (_fixture, { displayName }) => ({ body: { displayName } }),
  },
  {
    route: "DELETE /me",
    allowedCallers: SIGNED_IN_USERS,
    isDestructive: true,
    prepare: () => ({}),
  },
];
