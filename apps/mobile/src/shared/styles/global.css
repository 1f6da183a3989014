@tailwind base;
@tailwind utilities;

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background-color: theme('colors.page');
  color-scheme: dark;
  scrollbar-color: theme('colors.raised') transparent;
}

#root {
  display: flex;
}

body :focus-visible {
  outline: 2px solid theme('colors.white');
  outline-offset: -2px;
}

/* The frame around a field shows its focus. */
body :is(input:not([type='checkbox']), textarea, [tabindex='-1']):focus-visible {
  outline: none;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation-name: none !important;
  }
}
