import type { Credit } from "./Credit";
import { readCopyright } from "./readCopyright";

/** Works that ship in the app and are not npm packages. */
export const ASSET_CREDITS: Credit[] = [
  {
    name: "Figtree",
    license: "OFL-1.1",
    copyright: readCopyright("assets/fonts/Figtree-OFL.txt"),
  },
  {
    name: "Fraunces",
    license: "OFL-1.1",
    copyright: readCopyright("assets/fonts/Fraunces-OFL.txt"),
  },
  {
    name: "FluidR3 GM soundfont",
    license: "MIT",
    copyright:
      "Copyright © 2000-2002, 2008 Frank Wen\nCopyright © 2008 Toby Smithe",
  },
  {
    name: "Material Design Icons",
    license: "Apache-2.0",
    copyright: "Pictogrammers",
  },
  {
    name: "SVOX Pico",
    license: "Apache-2.0",
    copyright:
      "Copyright (C) 2008-2009 SVOX AG\nCopyright (c) 2009, The Android Open Source Project",
  },
];
