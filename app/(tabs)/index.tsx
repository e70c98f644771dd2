import type { ReactElement } from "react";
import { Dashboard } from "@/components/home/Dashboard";
import { HomeHeader } from "@/components/home/HomeHeader";
import { Welcome } from "@/components/home/Welcome";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useRecords } from "@/hooks/useRecords";
import { isBlank } from "@/lib/records/records";

export default function HomeTab(): ReactElement {
  const isFirstRun = useRecords(isBlank);
  return (
    <Screen>
      <ScrollBody>
        <HomeHeader />
        {isFirstRun ? <Welcome /> : <Dashboard />}
      </ScrollBody>
    </Screen>
  );
}
