export type Shortcuts = object;
