/** A phone's navigator and modal move the screen reader's focus themselves. */
export function useTitleFocus(_titleId: string): void {}

export function useFocusReturn(): void {}
