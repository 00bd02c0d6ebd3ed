import { LANGUAGES } from "../../src/models/Language";
import { ALL_SCENES } from "./scenes/allScenes";
import { openScene } from "./scenes/Scene";
import { findControlProblems } from "./support/findControlProblems";
import { findLayoutProblems } from "./support/findLayoutProblems";
import { expect, test } from "./support/fixtures";

const DISPLAYS = [
  { frameSize: "320x568", fontScale: "1" },
  { frameSize: "320x568", fontScale: "2" },
  { frameSize: "430x932", fontScale: "2" },
  { frameSize: "430x932", fontScale: "1" },
];

test.use({ contextOptions: { reducedMotion: "reduce" } });

for (const scene of ALL_SCENES) {
  for (const language of LANGUAGES) {
    test(`${scene.name} in ${language} is legible and accessible on every display`, async ({
      preview,
    }) => {
      // 12-hour times are the longer ones.
      await openScene(preview, scene, language, {
        clock: { uses24HourClock: false },
      });

      for (const { frameSize, fontScale } of DISPLAYS) {
        await preview.panel.getByLabel("Frame size").selectOption(frameSize);
        await preview.panel.getByLabel("Text scale").selectOption(fontScale);
        const message = `${frameSize} with font scale ${fontScale}`;
        const options = { message, timeout: 3_000 };
        await expect
          .configure({ soft: true })
          .poll(() => preview.phone.evaluate(findLayoutProblems), options)
          .toEqual([]);
        await expect
          .configure({ soft: true })
          .poll(() => preview.phone.evaluate(findControlProblems), options)
          .toEqual([]);
      }
    });
  }
}
