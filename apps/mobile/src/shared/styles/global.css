@tailwind base;
@tailwind utilities;

/* React Native's defaults for `Box` and `BaseText`. The layer lets utility classes override them. */
@layer base {
  .base-box {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    box-sizing: border-box;
    min-width: 0;
    min-height: 0;
    border: 0 solid;
  }

  .base-text {
    box-sizing: border-box;
    margin: 0;
    border: 0 solid;
    font-weight: normal;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  .clamped-text {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    max-width: 100%;
    overflow: clip;
    text-overflow: ellipsis;
  }
}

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

/* The dark inner ring keeps the white one visible on lime and yellow. */
body :focus-visible {
  outline: 2px solid theme('colors.white');
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px theme('colors.page');
}

/* The frame around a field shows its focus, and a title is not a control. */
body :is(input:not([type='checkbox']), textarea, [tabindex='-1']:not([role]), h1):focus-visible {
  outline: none;
  box-shadow: none;
}

/* The input of a switch lies over its track and thumb, so the ring goes around them. */
body input[role='switch']:focus-visible {
  border-radius: 9999px;
  outline-offset: 2px;
  box-shadow: none;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation-name: none !important;
  }
}
