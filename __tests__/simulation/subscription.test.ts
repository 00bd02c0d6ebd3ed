import type { PlatformName } from "../../src/core/services/AppServices";
import { DAY_MS, toIso } from "../core/cues/support/fixtures";
import {
  listCues,
  parseTime,
  PLATFORM_NAMES,
  setUpDevice,
} from "./support/device";

const EXPIRY_MS = parseTime("13:58") + DAY_MS;
const AFTER_GRACE_MS = EXPIRY_MS + 5 * DAY_MS;

async function setUpSubscriber(platformName: PlatformName) {
  const device = await setUpDevice(platformName, {
    settings: { intervalMin: 180, chimeId: "harp" },
    subscriptionEndMs: EXPIRY_MS,
  });
  device.grantsBackgroundRefresh = true;
  return device;
}

describe.each(PLATFORM_NAMES)("with the app closed on %s", (platformName) => {
  it("finds a renewal in a background refresh", async () => {
    const device = await setUpSubscriber(platformName);
    const { billing, clock, storage } = device.fakes;
    const expiresAtMs = EXPIRY_MS + 30 * DAY_MS;
    billing.setState({ subscription: { expiresAtMs } });
    clock.setNowMs(EXPIRY_MS + 1);

    await device.emitSystemEvent("backgroundRefresh");

    const { entries } = storage.getState();
    expect(JSON.parse(entries["emberbell.entitlement"]).data).toMatchObject({
      pro: true,
      expiresAt: toIso(expiresAtMs),
    });
  });

  it("keeps a renewed subscriber's chime beyond the old grace period", async () => {
    const device = await setUpSubscriber(platformName);
    device.fakes.billing.setState({
      subscription: { expiresAtMs: EXPIRY_MS + 30 * DAY_MS },
    });

    await device.advanceTo(AFTER_GRACE_MS);

    expect(new Set(device.deliveries.map(({ sound }) => sound))).toEqual(
      new Set(["chime_harp.wav"]),
    );
  });

  it("reverts to the free chime after a lapse", async () => {
    const device = await setUpSubscriber(platformName);

    await device.advanceTo(AFTER_GRACE_MS);

    expect(listCues(device).at(-1)?.sound).toBe("chime_soft_bell.wav");
  });

  it("posts one silent notice for a lapse", async () => {
    const device = await setUpSubscriber(platformName);

    await device.advanceTo(AFTER_GRACE_MS);

    expect(device.deliveries.filter(({ id }) => id === "notice")).toMatchObject(
      [{ sound: null, hasBanner: false }],
    );
  });
});
