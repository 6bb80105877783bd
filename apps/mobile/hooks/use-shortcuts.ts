/** By `KeyboardEvent.key` in lower case, after `mod+` when Ctrl or Cmd is held. */
export type Shortcuts = Record<string, (() => void) | undefined>;

export const HAS_KEYBOARD: boolean = false;

/** `dialog` is the label of the layer that the keys belong to; without one they work only while no layer is open. */
export function useShortcuts(_shortcuts: Shortcuts, _dialog?: string): void {}
