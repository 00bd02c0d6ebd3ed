import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import type { Preview } from "./support/Preview";

/** Collects the URL of each audio element that the browser plays to its end. */
async function recordPlayback(page: Page) {
  const playedUrls: string[] = [];
  await page.exposeFunction("reportPlayback", (url: string) =>
    playedUrls.push(url),
  );
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function playAndReport() {
      this.addEventListener("ended", () => window.reportPlayback(this.src));
      return play.call(this);
    };
  });
  return playedUrls;
}

async function finishOnboarding(preview: Preview) {
  const { phone } = preview;
  await preview.open({ isFirstLaunch: true });
  await phone.getByRole("button", { name: "Continue" }).click();
  await phone.getByRole("button", { name: "Continue" }).click();
  await phone.getByRole("button", { name: "Allow notifications" }).click();
  await expect(phone.getByText("Next cue at 15:00")).toBeVisible();
}

async function advanceToNextCue(preview: Preview) {
  await expect
    .poll(async () => (await preview.getState("notifications")).triggers.length)
    .toBeGreaterThan(0);
  await preview.panel
    .getByRole("button", { name: "Advance to next cue" })
    .click();
}

test("a first launch leads to a chime at the next full hour", async ({
  preview,
  page,
}) => {
  await finishOnboarding(preview);
  const playedUrls = await recordPlayback(page);

  await advanceToNextCue(preview);

  await expect
    .poll(() => playedUrls)
    .toEqual([expect.stringMatching(/chime_soft_bell\.wav$/)]);
  await expect(preview.phone.getByText("Next cue at 16:00")).toBeVisible();
});

test("a voice cue plays the clip for its time and language", async ({
  preview,
  page,
}) => {
  await preview.open({ settings: { cueType: "voice", language: "de" } });
  const playedUrls = await recordPlayback(page);

  await advanceToNextCue(preview);

  await expect
    .poll(() => playedUrls)
    .toEqual([expect.stringMatching(/^blob:/)]);
  const { deliveries } = await preview.getState("notifications");
  expect(deliveries.map(({ sound }) => sound)).toEqual([
    {
      kind: "voice",
      fileName: expect.stringMatching(/amber_de_.*1500\.wav$/),
    },
  ]);
});

test("a restart after onboarding opens Home", async ({ preview, page }) => {
  await finishOnboarding(preview);

  await page.reload();

  await expect(preview.phone.getByText("Next cue at 15:00")).toBeVisible();
});

test("the pause sheet pauses cues and closes", async ({ preview }) => {
  const { phone } = preview;
  await preview.open();

  await phone.getByRole("button", { name: "Pause for…" }).click();
  await phone.getByRole("button", { name: /^1 hour/ }).click();

  await expect(phone.getByText("Paused until 15:22")).toBeVisible();
  await expect(phone.getByRole("dialog")).toBeHidden();
});

test("the widget's Pause button pauses Home", async ({ preview }) => {
  await preview.open();

  await preview.widget
    .getByRole("button", { name: "Pause", exact: true })
    .click();

  await expect(preview.phone.getByText("Cues are paused")).toBeVisible();
});
