import { Platform } from "react-native";

import { createAudioFiles } from "../../../src/platform/audio/createAudioFiles";
import type { Spec as SystemBridge } from "../../../src/platform/specs/NativeSystemBridge";

/** Base64 contents by path. */
const mockFiles = new Map<string, string>();

jest.mock("@dr.pogodin/react-native-fs", () => ({
  MainBundlePath: "/Emberbell.app",
  exists: async (path: string) => mockFiles.has(path),
  readFile: async (path: string) => mockFiles.get(path),
  readFileAssets: async (path: string) => mockFiles.get(`apk:${path}`),
  readdir: async (directory: string) =>
    [...mockFiles.keys()].map((path) => path.replace(`${directory}/`, "")),
  unlink: async (path: string) => mockFiles.delete(path),
  writeFile: jest.fn(async (path: string, content: string) =>
    mockFiles.set(path, content),
  ),
  moveFile: async (from: string, to: string) => {
    if (mockFiles.has(to)) {
      throw new Error(`EEXIST: ${to}`);
    }
    mockFiles.set(to, mockFiles.get(from)!);
    mockFiles.delete(from);
  },
}));

const { writeFile } = jest.requireMock("@dr.pogodin/react-native-fs");

const BYTES = Uint8Array.of(0, 128, 255);
const BYTES_BASE64 = "AID/";

const audioFiles = createAudioFiles({
  prepareClipDirectory: async () => "/clips",
} as SystemBridge);

beforeEach(() => mockFiles.clear());

it.each([
  ["android", "apk:voices/amber/en/h14.qoa"],
  ["ios", "/Emberbell.app/voices/amber/en/h14.qoa"],
] as const)("reads a bundled segment on %s", async (platformName, path) => {
  jest.replaceProperty(Platform, "OS", platformName);
  mockFiles.set(path, BYTES_BASE64);

  expect(await audioFiles.readVoiceSegment("amber/en/h14.qoa")).toEqual(BYTES);
});

it("keeps the contents of concurrent writes separate", async () => {
  await Promise.all([
    audioFiles.writeClip("1400.wav", BYTES),
    audioFiles.writeClip("1500.wav", Uint8Array.of(1)),
  ]);

  expect(Object.fromEntries(mockFiles)).toEqual({
    "/clips/1400.wav": BYTES_BASE64,
    "/clips/1500.wav": "AQ==",
  });
});

it("writes a clip that iOS can read while locked", async () => {
  await audioFiles.writeClip("1400.wav", BYTES);

  expect(writeFile).toHaveBeenLastCalledWith(expect.any(String), BYTES_BASE64, {
    encoding: "base64",
    NSFileProtectionKey: "NSFileProtectionNone",
  });
});

it("accepts a second write of the same clip", async () => {
  await audioFiles.writeClip("1400.wav", BYTES);
  await audioFiles.writeClip("1400.wav", BYTES);

  expect(await audioFiles.listClips()).toEqual(["1400.wav"]);
});

it("does not list a clip whose write failed midway", async () => {
  writeFile.mockImplementationOnce(async (path: string) => {
    mockFiles.set(path, "AA==");
    throw new Error("ENOSPC");
  });

  await expect(audioFiles.writeClip("1400.wav", BYTES)).rejects.toThrow(
    "ENOSPC",
  );

  expect(await audioFiles.listClips()).toEqual([]);
});

it("deletes a clip", async () => {
  await audioFiles.writeClip("1400.wav", BYTES);

  await audioFiles.deleteClip("1400.wav");

  expect(mockFiles.size).toBe(0);
});
