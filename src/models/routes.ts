export type RootStackParamList = {
  Onboarding: undefined;
  Home: undefined;
  Sound: undefined;
  Schedule: undefined;
  Settings: undefined;
  Help: undefined;
  Upgrade: undefined;
  Privacy: undefined;
  Terms: undefined;
  Licenses: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
