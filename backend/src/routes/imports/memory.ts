import { idSchema } from "@rotapin/core/schemas/common";
import {
  importMemorySchema,
  nameAliasSchema,
  termSchema,
} from "@rotapin/core/schemas/import-memory";
import {
  createRouter,
  describeJsonBody,
  describeResponses,
  idParamsSchema,
} from "../../lib/http/router";
import {
  deleteMemoryEntry,
  getImportMemory,
  setNameAlias,
  setTerm,
} from "../../lib/imports/memory/editing";

const responses = describeResponses(importMemorySchema);

export const importMemoryRouter = createRouter();

importMemoryRouter.openapi(
  {
    method: "get",
    path: "/teams/{id}/import-memory",
    summary: "Get a team's remembered names, codes and words, and its unlinked printed names",
    request: { params: idParamsSchema },
    responses,
  },
  async (c) =>
    c.json({ data: await getImportMemory(c.var.userContext, c.req.valid("param").id) }, 200),
);

importMemoryRouter.openapi(
  {
    method: "put",
    path: "/teams/{id}/import-memory/names",
    summary: "Link a printed name, and its unassigned shifts, to a member or to no one",
    request: { params: idParamsSchema, body: describeJsonBody(nameAliasSchema) },
    responses,
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await setNameAlias(c.var.userContext, id, c.req.valid("json")) }, 200);
  },
);

importMemoryRouter.openapi(
  {
    method: "put",
    path: "/teams/{id}/import-memory/terms",
    summary: "Define a code or a word that the team's sheets use",
    request: { params: idParamsSchema, body: describeJsonBody(termSchema) },
    responses,
  },
  async (c) => {
    const { id } = c.req.valid("param");
    return c.json({ data: await setTerm(c.var.userContext, id, c.req.valid("json")) }, 200);
  },
);

importMemoryRouter.openapi(
  {
    method: "delete",
    path: "/teams/{id}/import-memory/{entryId}",
    summary: "Forget a remembered name, code or word",
    request: { params: idParamsSchema.extend({ entryId: idSchema }) },
    responses,
  },
  async (c) => {
    const { id, entryId } = c.req.valid("param");
    return c.json({ data: await deleteMemoryEntry(c.var.userContext, id, entryId) }, 200);
  },
);
