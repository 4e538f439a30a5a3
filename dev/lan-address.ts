import { networkInterfaces } from "node:os";

/** The IPv4 address at which a phone on the same network reaches this computer. */
export function getLanAddress(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !/^(docker|br-|veth|virbr|vmnet|utun|tun|tailscale)/i.test(name))
    .flatMap(([, entries]) => entries ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith("192.168.")) ?? addresses[0] ?? "localhost";
}
