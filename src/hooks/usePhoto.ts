import { useEffect, useState } from "react";
import { photoAddress } from "@/device/photoStore";

/** The address of a stored photo, or null while it loads or if there is none. */
export function usePhoto(name: string | null | undefined): string | null {
  const address = name ? photoAddress(name) : null;
  const [loaded, setLoaded] = useState<{ from: unknown; address: string | null }>();
  useEffect(() => {
    if (address === null || typeof address === "string") return;
    void address.then(result => setLoaded({ from: address, address: result }));
  }, [address]);
  if (address === null || typeof address === "string") return address;
  return loaded?.from === address ? loaded.address : null;
}
