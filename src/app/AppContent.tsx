import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { areRecordsLoadedAtom, storageFailureAtom } from "../atoms/recordAtoms";
import { AppNavigation } from "../navigation/AppNavigation";
import { LapseDialog } from "./LapseDialog";
import { MessageBar } from "./MessageBar";
import { ReadFailureScreen } from "./ReadFailureScreen";
import { ThemeProvider } from "./ThemeProvider";
import { useApprovalMessage } from "./useApprovalMessage";
import { WriteFailureBar } from "./WriteFailureBar";

export function AppContent(): ReactElement | null {
  const areRecordsLoaded = useAtomValue(areRecordsLoadedAtom);
  const storageFailure = useAtomValue(storageFailureAtom);
  useApprovalMessage();

  if (!areRecordsLoaded) {
    // The launch screen shows through while the records load.
    return storageFailure === "read" ? (
      <ThemeProvider key="default">
        <ReadFailureScreen />
      </ThemeProvider>
    ) : null;
  }
  return (
    <ThemeProvider key="stored">
      <AppNavigation />
      {storageFailure === "write" && <WriteFailureBar />}
      <MessageBar />
      <LapseDialog />
    </ThemeProvider>
  );
}
