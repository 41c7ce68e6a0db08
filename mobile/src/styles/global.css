@tailwind base;
@tailwind components;
@tailwind utilities;

/* In the browser, Tailwind's base rule would override placeholderTextColor. */
input::placeholder,
textarea::placeholder {
  color: var(--color-muted);
}
