export type Tier = "free" | "pro";
