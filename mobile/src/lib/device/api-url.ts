export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's URL at build time");
  return apiUrl.replace(/\/+$/, "");
}
