import { WaveFile } from "wavefile";

import { convertToPcm16, encodeWav } from "../../../src/core/voice/wav";

describe("convertToPcm16", () => {
  it("maps full scale without overflow", () => {
    const pcm = convertToPcm16(Float32Array.of(-1, 0, 0.25, 1));

    expect(Array.from(pcm)).toEqual([-32767, 0, 8192, 32767]);
  });
});

describe("encodeWav", () => {
  it("writes the same bytes as the wavefile library", () => {
    const pcm = Int16Array.of(0, 1, -1, 32767, -32768);
    const expected = new WaveFile();
    expected.fromScratch(1, 16000, "16", pcm);

    expect(encodeWav(pcm, 16000)).toEqual(expected.toBuffer());
  });
});
