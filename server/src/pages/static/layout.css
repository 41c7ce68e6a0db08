* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100dvh;
  background: var(--header);
  color: var(--foreground);
  font:
    1rem/1.45 "Figtree Variable",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--foreground);
  font-weight: 600;
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}

header {
  padding: 24px 16px;
  text-align: center;
}

.logo {
  display: inline-flex;
  align-items: center;
  gap: 0.32em;
  min-height: 44px;
  outline-color: var(--onHeader);
  color: var(--onHeader);
  font-size: 1.875rem;
  font-weight: 700;
  letter-spacing: -0.03em;
  text-decoration: none;
}

.logo svg {
  width: 1.08em;
  fill: currentColor;
}

.logo .accent {
  fill: var(--accent);
}

.sheet {
  display: flex;
  flex: 1;
  flex-direction: column;
  width: 100%;
  padding: 32px 24px 8px;
  border-radius: 36px 36px 0 0;
  background: var(--card);
}

main {
  flex: 1;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.015em;
  white-space: pre-line;
}

h2 {
  margin-bottom: 4px;
  font-size: 1.0625rem;
}

section {
  margin-top: 20px;
  padding-top: 20px;
  border-top: 1px solid var(--hairline);
}

strong {
  font-weight: 600;
}

.lead {
  margin-top: 8px;
  color: var(--muted);
}

.hint {
  display: block;
  color: var(--muted);
  font-size: 0.875rem;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.emblem {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 16px;
  border-radius: 50%;
  background: var(--grey);
  color: var(--onGrey);
}

.emblem .icon {
  width: 26px;
  height: 26px;
}

.emblem.check {
  background: var(--green);
  color: var(--onGreen);
}

.emblem.alert {
  background: var(--amber);
  color: var(--onAmber);
}

.actions {
  display: grid;
  gap: 12px;
  margin-top: 28px;
}

.alternative {
  margin-top: 12px;
  color: var(--muted);
  text-align: center;
}

footer {
  display: flex;
  justify-content: center;
  gap: 24px;
  margin-top: 16px;
  font-size: 0.875rem;
}

footer a {
  color: var(--muted);
  font-weight: 500;
}

footer a,
.alternative a {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
}

.landing header {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  padding-block: 56px;
}

.landing .logo {
  font-size: 3.25rem;
}

.landing h1 {
  margin-top: 8px;
  color: var(--onHeaderMuted);
  font-size: 1.0625rem;
  font-weight: 400;
  letter-spacing: 0;
}

.landing .sheet {
  flex: none;
}

.benefits {
  display: grid;
  gap: 18px;
  padding: 4px 0 0;
}

.benefits li {
  display: flex;
  align-items: center;
  gap: 14px;
}

.benefits .icon {
  color: var(--muted);
}

@media (min-width: 600px) {
  body {
    justify-content: center;
    padding: 16px 24px 64px;
  }

  .sheet {
    flex: none;
    max-width: 480px;
    padding: 40px 40px 12px;
    border-radius: 32px;
  }

  .wide .sheet {
    max-width: 680px;
  }

  .landing header {
    flex: none;
    padding-block: 40px;
  }
}
