import type { ScreenState } from "./screenState";

export const IMPORT_STATES: ScreenState[] = [];
