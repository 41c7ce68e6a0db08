form {
  display: grid;
  gap: 16px;
}

main > form {
  margin-top: 24px;
}

input,
button {
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

.field {
  display: grid;
  gap: 6px;
  min-width: 0;
  padding: 0;
  border: 0;
}

.field > label[for],
legend {
  padding: 0;
  font-size: 0.9375rem;
  font-weight: 600;
}

legend {
  margin-bottom: 6px;
}

.control {
  position: relative;
}

.control input,
.choice {
  width: 100%;
  min-height: 52px;
  padding: 10px 16px;
  border: 1px solid var(--field);
  border-radius: 16px;
  background: var(--card);
  outline-offset: -1px;
}

.control input[aria-invalid] {
  outline: 2px solid var(--error);
}

.control input[aria-invalid]:focus {
  box-shadow: 0 0 0 5px var(--red);
}

.control:has(.reveal) input {
  padding-right: 52px;
}

#code {
  font-size: 1.375rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.3em;
}

.reveal {
  position: absolute;
  top: calc(50% - 22px);
  right: 4px;
  width: 44px;
  height: 44px;
  padding: 11px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--muted);
  line-height: 0;
}

.reveal[aria-pressed="true"] {
  background: var(--grey);
  color: var(--foreground);
}

.choice {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  cursor: pointer;
}

.choice + .choice {
  margin-top: 2px;
}

.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}

.choice:has(:checked) {
  outline: 2px solid var(--primary);
  background: var(--subtle);
}

form:has([value="client"]:not(:checked)) .client-only:not(:has([aria-invalid])) {
  display: none;
}

.error {
  display: flex;
  gap: 6px;
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}

.error .icon {
  width: 16px;
  height: 1.45em;
}

.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--subtle);
  font-size: 0.9375rem;
}

main > .notice {
  margin-top: 20px;
}

.notice.success {
  background: var(--green);
  color: var(--onGreen);
}

.notice.failure {
  background: var(--red);
  color: var(--onRed);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 24px;
  border: 1px solid var(--primary);
  border-radius: 26px;
  background: var(--primary);
  color: var(--onPrimary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button.secondary {
  border-color: var(--track);
  background: none;
  color: var(--foreground);
}

.button:hover {
  opacity: 0.9;
}

.button:active,
[aria-busy] .button {
  opacity: 0.7;
}

.field + .button {
  margin-top: 8px;
}

form .button + .button {
  margin-top: -4px;
}
