declare module "qoa-format" {
  interface QoaAudio {
    sampleRate: number;
    /** One array of samples from -1 to 1 per channel. */
    channelData: Float32Array[];
  }

  export function decode(bytes: Uint8Array): QoaAudio;
  export function encode(audio: QoaAudio): Uint8Array;
}
