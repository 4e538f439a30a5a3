// Writes the OpenAPI document of the API's routes to the path given as the first argument.
import { readdir, writeFile } from "node:fs/promises";
import backendPackage from "@rotapin/backend/package.json" with { type: "json" };
import { apiRouter } from "@rotapin/backend/routes/index";
import { format } from "prettier";
import { z } from "zod";

const SCHEMA_DIRECTORY_URL = new URL("../core/src/schemas/", import.meta.url);
const DESCRIPTION =
  "Success is `{data}`; failure is `{error: {code, message}}`. Instants are ISO 8601 in UTC. " +
  "The WebSocket at `/chat` takes a `ClientFrame` and sends a `ServerFrame`.";

/** Gives each object schema that core exports a component id: `shiftSchema` becomes `Shift`. */
async function registerCoreSchemas() {
  for (const fileName of (await readdir(SCHEMA_DIRECTORY_URL)).sort()) {
    const schemaModule: object = await import(new URL(fileName, SCHEMA_DIRECTORY_URL).href);
    for (const [exportName, schema] of Object.entries(schemaModule)) {
      if (!(schema instanceof z.ZodObject || schema instanceof z.ZodUnion)) continue;
      const id = exportName.replace(/Schema$/, "").replace(/^./, (letter) => letter.toUpperCase());
      z.globalRegistry.add(schema, { id });
    }
  }
}

/** Drops the constraints that `format` and the integer type already imply. */
function removeImpliedConstraints({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }) {
  if (jsonSchema.format) {
    delete jsonSchema.pattern;
    // Of several patterns, the first is the format's own.
    jsonSchema.allOf &&= jsonSchema.allOf.slice(-1);
  }
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
}

/** Uses Zod's own converter, because the route generator misstates nullable references. */
function generateComponentSchemas() {
  const { schemas } = z.toJSONSchema(z.globalRegistry, {
    io: "input",
    uri: (id) => `#/components/schemas/${id}`,
    override: removeImpliedConstraints,
  });
  for (const schema of Object.values(schemas)) {
    delete schema.$schema;
    delete schema.$id;
  }
  return schemas;
}

async function generateDocument() {
  await registerCoreSchemas();
  const document = apiRouter.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Rotapin API", version: backendPackage.version, description: DESCRIPTION },
    security: [{ bearerAuth: [] }],
  });
  const bearerAuth = {
    type: "http",
    scheme: "bearer",
    description: "The token that `POST /auth/verify` returns",
  };
  return {
    ...document,
    components: { securitySchemes: { bearerAuth }, schemas: generateComponentSchemas() },
  };
}

const [outputPath] = process.argv.slice(2);
if (!outputPath) throw new Error("Usage: tsx dev/openapi.ts OUTPUT.json");
const json = JSON.stringify(await generateDocument());
await writeFile(outputPath, await format(json, { parser: "json", printWidth: 120 }));
