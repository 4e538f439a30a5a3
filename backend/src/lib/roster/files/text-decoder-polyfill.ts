import { TextDecoder } from "@exodus/bytes/encoding.js";

// Node 20's TextDecoder turns the Windows-1252 bytes 0x80 to 0x9F, such as "–", "’" and "Š", into
// control characters, contrary to the Encoding Standard.
globalThis.TextDecoder = TextDecoder;
