// expo-crypto calls crypto.randomUUID, which browsers omit on plain-HTTP origins such as a LAN host.
export { v4 as createUuid } from "uuid";
