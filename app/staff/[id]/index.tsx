import type { ReactElement } from "react";
import { PersonPage } from "@/components/staff/PersonPage";
import { MissingPage } from "@/components/ui/MissingPage";
import { useRouteRecord } from "@/hooks/useRouteRecord";

export default function Person(): ReactElement {
  const person = useRouteRecord("staff");
  return person ? <PersonPage person={person} /> : <MissingPage />;
}
