import { readFileSync } from "node:fs";
import path from "node:path";

import createPicoModule, {
  type PicoFunction,
  type PicoModule,
} from "@echogarden/svoxpico-wasm";

/** Converts text with Pico markup into 16 kHz samples from -1 to 1. */
export type Synthesizer = (markup: string) => Float32Array;

const SYSTEM_MEMORY_BYTES = 2_500_000;
const RESOURCE_NAME_BYTES = 200;
const OUTPUT_BUFFER_BYTES = 1024;
const POINTER_BYTES = 4;
const STATUS_STEP_BUSY = 201;

export async function createSynthesizer(
  lingwarePaths: string[],
): Promise<Synthesizer> {
  const pico = await createPicoModule();
  const engine = createEngine(pico, lingwarePaths);
  const buffer = pico._malloc(OUTPUT_BUFFER_BYTES);
  const byteCount = pico._malloc(POINTER_BYTES);
  const dataType = pico._malloc(POINTER_BYTES);

  function putText(text: string): void {
    const pointer = allocateString(pico, text);
    // The terminating NUL tells the engine to flush.
    const length = Buffer.byteLength(text) + 1;
    callPico(pico, "putTextUtf8", engine, pointer, length, byteCount);
    pico._free(pointer);
    if (pico.getValue(byteCount, "i16") !== length) {
      throw new Error(`Text exceeds Pico's input buffer: ${text}`);
    }
  }

  function readSamples(): Float32Array {
    const samples: number[] = [];
    let status = STATUS_STEP_BUSY;
    while (status === STATUS_STEP_BUSY) {
      status = callPico(
        pico,
        "getData",
        engine,
        buffer,
        OUTPUT_BUFFER_BYTES,
        byteCount,
        dataType,
      );
      const sampleCount = pico.getValue(byteCount, "i16") / 2;
      samples.push(...new Int16Array(pico.HEAPU8.buffer, buffer, sampleCount));
    }
    return new Float32Array(samples).map((sample) => sample / 32_768);
  }

  return (markup) => {
    // A full reset (mode 0) discards the open tags of the previous phrase.
    callPico(pico, "resetEngine", engine, 0);
    putText(markup);
    return readSamples();
  };
}

function createEngine(pico: PicoModule, lingwarePaths: string[]): number {
  const memory = pico._malloc(SYSTEM_MEMORY_BYTES);
  const system = createHandle(pico, "initialize", memory, SYSTEM_MEMORY_BYTES);
  const voiceName = allocateString(pico, "voice");
  callPico(pico, "createVoiceDefinition", system, voiceName);
  for (const lingwarePath of lingwarePaths) {
    const fileName = path.basename(lingwarePath);
    pico.FS.writeFile(fileName, readFileSync(lingwarePath));
    const resource = createHandle(
      pico,
      "loadResource",
      system,
      allocateString(pico, fileName),
    );
    const resourceName = pico._malloc(RESOURCE_NAME_BYTES);
    callPico(pico, "getResourceName", system, resource, resourceName);
    callPico(
      pico,
      "addResourceToVoiceDefinition",
      system,
      voiceName,
      resourceName,
    );
  }
  return createHandle(pico, "newEngine", system, voiceName);
}

/** Calls a function whose last parameter receives a handle, and returns the handle. */
function createHandle(
  pico: PicoModule,
  name: PicoFunction,
  ...args: number[]
): number {
  const handlePointer = pico._malloc(POINTER_BYTES);
  callPico(pico, name, ...args, handlePointer);
  return pico.getValue(handlePointer, "i32");
}

function callPico(
  pico: PicoModule,
  name: PicoFunction,
  ...args: number[]
): number {
  const status = pico[`_pico_${name}`](...args);
  if (status < 0) {
    throw new Error(`pico_${name} failed with status ${status}`);
  }
  return status;
}

function allocateString(pico: PicoModule, text: string): number {
  const bytes = Buffer.from(`${text}\0`);
  const pointer = pico._malloc(bytes.length);
  pico.HEAPU8.set(bytes, pointer);
  return pointer;
}
