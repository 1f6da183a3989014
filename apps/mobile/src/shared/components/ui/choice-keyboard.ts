/** A phone handles a hardware keyboard itself, and needs every control to stay focusable. */
export function getChoiceKeyboardProps(_isTabStop: boolean): object {
  return {};
}

export const SWITCH_KEYBOARD_PROPS = {};
