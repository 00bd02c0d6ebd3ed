export const FRAMES = {
  "320x568": {
    width: 320,
    height: 568,
    topInset: 20,
    bottomInset: 0,
    cornerRadius: 6,
  },
  "390x844": {
    width: 390,
    height: 844,
    topInset: 47,
    bottomInset: 34,
    cornerRadius: 47,
  },
  "430x932": {
    width: 430,
    height: 932,
    topInset: 59,
    bottomInset: 34,
    cornerRadius: 55,
  },
};

export type FrameSize = keyof typeof FRAMES;

export type Frame = (typeof FRAMES)[FrameSize];

export interface DisplayState {
  frameSize: FrameSize;
  fontScale: number;
  /** The app sets it through `Appearance.setColorScheme`. */
  isDark: boolean;
}

export const DEFAULT_DISPLAY_STATE: DisplayState = {
  frameSize: "390x844",
  fontScale: 1,
  isDark: false,
};
