export interface Note {
  /** MIDI note number; 69 is A4, 440 Hz. */
  pitch: number;
  startMs: number;
  velocity: number;
}

const NOTE_ON = 0x90;
const ALL_NOTES_OFF = [0xb0, 123, 0];
const PROGRAM_CHANGE = 0xc0;
const END_OF_TRACK = [0xff, 0x2f, 0x00];
// At MIDI's default tempo of 120 beats a minute, one tick is one millisecond.
const TICKS_PER_BEAT = 500;

/** Returns a format 0 MIDI file that holds `notes`, in ascending `startMs`, until `durationMs`. */
export function encodeMidi(
  program: number,
  notes: Note[],
  durationMs: number,
): Buffer {
  const events = [0, PROGRAM_CHANGE, program];
  let previousMs = 0;
  for (const { pitch, startMs, velocity } of notes) {
    events.push(...encodeDelta(startMs - previousMs), NOTE_ON, pitch, velocity);
    previousMs = startMs;
  }
  events.push(...encodeDelta(durationMs - previousMs), ...ALL_NOTES_OFF);
  events.push(0, ...END_OF_TRACK);

  const header = Buffer.alloc(6);
  header.writeUInt16BE(1, 2); // track count
  header.writeUInt16BE(TICKS_PER_BEAT, 4);
  return Buffer.concat([
    encodeChunk("MThd", header),
    encodeChunk("MTrk", Buffer.from(events)),
  ]);
}

/** Encodes `tickCount`, below 16,384, as a two-byte variable-length quantity. */
function encodeDelta(tickCount: number): number[] {
  return [128 + Math.floor(tickCount / 128), tickCount % 128];
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(data.length);
  return Buffer.concat([Buffer.from(type), length, data]);
}
