import type { Locator, Page } from "@playwright/test";

import type { FakeServices } from "../../../dev/fakes/createFakeServices";
import type { Store } from "../../../dev/fakes/Store";
import { SAVED_DEVICE_KEY } from "../../../dev/preview/device/SavedDevice";
import { resolveScenario, type Scenario } from "./Scenario";

type FakeName = Exclude<keyof FakeServices, "platformName">;
type FakeState<Name extends FakeName> = ReturnType<
  FakeServices[Name]["getState"]
>;

export class Preview {
  /** The phone's screen, which contains the app. */
  readonly phone: Locator;
  readonly panel: Locator;
  readonly widget: Locator;

  constructor(private readonly page: Page) {
    this.phone = page.getByTestId("phone-screen");
    this.panel = page.getByRole("complementary", { name: "Preview controls" });
    this.widget = this.panel.getByRole("region", { name: "Widget" });
  }

  /** Launches the app in `scenario`. A later `page.reload()` keeps the state reached by then. */
  async open(scenario: Scenario = {}): Promise<void> {
    const initScript = await this.page.addInitScript(
      ({ key, nowMs, savedDevice }) => {
        const clock = { ...savedDevice.clock, offsetMs: nowMs - Date.now() };
        localStorage.setItem(key, JSON.stringify({ ...savedDevice, clock }));
      },
      { key: SAVED_DEVICE_KEY, ...resolveScenario(scenario) },
    );
    await this.page.goto("/");
    await initScript.dispose();
    await this.phone.waitFor();
  }

  async getState<Name extends FakeName>(name: Name): Promise<FakeState<Name>> {
    const state = await this.page.evaluate(
      (fakeName: FakeName) => window.fakeServices[fakeName].getState(),
      name,
    );
    return state as FakeState<Name>;
  }

  /** Changes a fake without any event to the app; the panel's controls also emit the OS's events. */
  async setState<Name extends FakeName>(
    name: Name,
    changes: Partial<FakeState<Name>>,
  ): Promise<void> {
    await this.page.evaluate(
      ([fakeName, fakeChanges]) =>
        (window.fakeServices[fakeName] as Store<object>).setState(fakeChanges),
      [name, changes] as [FakeName, object],
    );
  }
}
