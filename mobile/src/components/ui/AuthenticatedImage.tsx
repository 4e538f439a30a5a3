import { Image, type ImageProps } from "expo-image";
import { useMemo } from "react";
import { getServices } from "@/lib/services";
import { useSessionStore } from "@/lib/state/session-store";

interface AuthenticatedImageProps extends Omit<ImageProps, "source" | "className"> {
  /** The image's API path, such as `/imports/<id>/photo`. */
  path: string;
  /** The accessible description. */
  label: string;
}

/** An image fetched with the session's bearer token. Size it with `style`. */
export function AuthenticatedImage({ path, label, ...imageProps }: AuthenticatedImageProps) {
  const token = useSessionStore((state) => state.session?.token);
  // In the browser, expo-image fetches again whenever the source object changes.
  const source = useMemo(
    () => ({ uri: getServices().apiUrl + path, headers: { Authorization: `Bearer ${token}` } }),
    [path, token],
  );
  // A disk cache would keep private photos on the device after sign-out.
  return <Image source={source} accessibilityLabel={label} cachePolicy="memory" {...imageProps} />;
}
