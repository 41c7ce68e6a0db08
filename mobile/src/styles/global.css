@tailwind base;
@tailwind components;
@tailwind utilities;

/* In the browser, Tailwind's base rule would override placeholderTextColor. */
input::placeholder,
textarea::placeholder {
  color: var(--color-muted);
}

/* Shown while the browser loads the script. */
body {
  background-color: var(--color-canvas);
}

/*
 * In the browser, the navigators hide a covered screen with display: none. Its list would measure
 * every row as 0 px and lose its scroll position, so the screen keeps its layout instead.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* Activates the reading-order of ListCell and of the tab bar. */
div:has(> [data-list-cell], > [role="tablist"]) {
  reading-flow: source-order;
}

/* The Tab key would otherwise reach the tab bar only after the last page of a list. */
[role="tablist"] {
  reading-order: -1;
}
