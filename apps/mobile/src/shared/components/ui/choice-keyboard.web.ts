import type { KeyboardEvent } from 'react';

const OFFSETS_BY_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Returns the choice that an arrow key leads to. In a grid, up and down keep the column. */
function findAdjacentChoice(choice: HTMLElement, key: string): HTMLElement | undefined {
  const offset = OFFSETS_BY_KEY[key];
  const group = choice.closest('[role=radiogroup], [role=tablist]') ?? choice.parentElement;
  if (offset === undefined || group === null) return undefined;

  const selector = `[role=${choice.getAttribute('role')}]:not([aria-disabled=true])`;
  const choices = [...group.querySelectorAll<HTMLElement>(selector)];
  const { left } = choice.getBoundingClientRect();
  const column = choices.filter((other) => Math.abs(other.getBoundingClientRect().left - left) < 1);
  const isVertical = key === 'ArrowUp' || key === 'ArrowDown';
  const sequence = isVertical && column.length > 1 ? column : choices;
  return sequence.at((sequence.indexOf(choice) + offset) % sequence.length);
}

/** Arrow keys move the focus without selecting, because a selection can close a sheet or save. */
function handleChoiceKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget, repeat, altKey, ctrlKey, metaKey } = event;
  if (altKey || ctrlKey || metaKey) return;
  const adjacentChoice = findAdjacentChoice(currentTarget, key);
  if (key === ' ' || adjacentChoice) event.preventDefault();
  if (key === ' ' && !repeat) currentTarget.click();
  adjacentChoice?.focus();
}

function handleSwitchKeyDown({ key, currentTarget, repeat }: KeyboardEvent<HTMLElement>): void {
  if (key === 'Enter' && !repeat) currentTarget.querySelector('input')?.click();
}

/** react-native-web presses any control on Enter, but only a button on Space. */
export function getChoiceKeyboardProps(isTabStop: boolean): object {
  return { tabIndex: isTabStop ? 0 : -1, onKeyDown: handleChoiceKeyDown };
}

/** A browser's checkbox, which react-native-web's `Switch` wraps, ignores Enter. */
export const SWITCH_KEYBOARD_PROPS = { onKeyDown: handleSwitchKeyDown };
