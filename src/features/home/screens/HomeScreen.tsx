import type { ReactElement } from "react";

import { Screen } from "../../../components/Screen";
import { CuePanel } from "../components/CuePanel";
import { HomeLinks } from "../components/HomeLinks";

export function HomeScreen(): ReactElement {
  return (
    <Screen hasTallGradient>
      <CuePanel />
      <HomeLinks />
    </Screen>
  );
}
