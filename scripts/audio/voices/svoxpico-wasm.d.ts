declare module "@echogarden/svoxpico-wasm" {
  /** The functions of picoapi.h that the generator calls, without their prefix. */
  export type PicoFunction =
    | "initialize"
    | "createVoiceDefinition"
    | "loadResource"
    | "getResourceName"
    | "addResourceToVoiceDefinition"
    | "newEngine"
    | "resetEngine"
    | "putTextUtf8"
    | "getData";

  type PicoApi = Record<`_pico_${PicoFunction}`, (...args: number[]) => number>;

  /** The Emscripten module. Pointers are byte offsets into `HEAPU8`. */
  export interface PicoModule extends PicoApi {
    FS: { writeFile(path: string, bytes: Uint8Array): void };
    HEAPU8: Uint8Array;
    getValue(pointer: number, type: "i16" | "i32"): number;
    _malloc(byteCount: number): number;
    _free(pointer: number): void;
  }

  export default function createPicoModule(): Promise<PicoModule>;
}
