import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { isOnboardedAtom } from "../atoms/recordAtoms";
import { HomeScreen } from "../features/home/screens/HomeScreen";
import { LicensesScreen } from "../features/legal/screens/LicensesScreen";
import { PrivacyScreen } from "../features/legal/screens/PrivacyScreen";
import { TermsScreen } from "../features/legal/screens/TermsScreen";
import { OnboardingScreen } from "../features/onboarding/screens/OnboardingScreen";
import { ScheduleScreen } from "../features/schedule/screens/ScheduleScreen";
import { HelpScreen } from "../features/settings/screens/HelpScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { SoundScreen } from "../features/sound/screens/SoundScreen";
import { UpgradeScreen } from "../features/upgrade/screens/UpgradeScreen";
import type { RootStackParamList } from "../models/routes";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isOnboarded = useAtomValue(isOnboardedAtom);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen
            name="Home"
            component={HomeScreen}
            options={{ animation: "fade" }}
          />
          <Stack.Screen name="Sound" component={SoundScreen} />
          <Stack.Screen name="Schedule" component={ScheduleScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </>
      ) : (
        <Stack.Screen
          name="Onboarding"
          component={OnboardingScreen}
          options={{ animation: "fade" }}
        />
      )}
      <Stack.Group navigationKey={isOnboarded ? "onboarded" : "onboarding"}>
        <Stack.Screen
          name="Upgrade"
          component={UpgradeScreen}
          options={{ animation: "fade_from_bottom" }}
        />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
