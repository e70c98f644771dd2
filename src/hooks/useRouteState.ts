import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useState } from "react";

type Params = Readonly<Record<string, string | undefined>>;

const CATCH_UP_MS = 400;

/**
 * The route's parameters as state. The screen follows a change at once and the address a moment
 * later, because changing the address redraws every navigator.
 */
export function useRouteState(): [Params, (change: Params) => void] {
  const navigation = useNavigation<{ setParams(params: Params): void }>();
  const params = useLocalSearchParams() as Params;
  const address = JSON.stringify(params);
  const [ahead, setAhead] = useState<{ of: string; params: Params }>();
  if (ahead && ahead.of !== address) setAhead(undefined);
  const shown = ahead?.params ?? params;
  useEffect(() => {
    const timer = ahead && setTimeout(() => navigation.setParams(ahead.params), CATCH_UP_MS);
    return () => clearTimeout(timer);
  }, [ahead, navigation]);
  return [shown, change => setAhead({ of: address, params: { ...shown, ...change } })];
}
