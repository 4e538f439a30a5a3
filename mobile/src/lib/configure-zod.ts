import * as z from "zod";

// Zod otherwise compiles object schemas with `new Function`, which the browser app's Content
// Security Policy forbids. The entry point imports this module before any schema is created.
z.config({ jitless: true });
