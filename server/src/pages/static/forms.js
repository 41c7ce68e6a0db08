// Conveniences only: every form also works without this script.

function enablePasswordReveal(button) {
  const input = document.getElementById(button.getAttribute("aria-controls"));
  function setRevealed(isRevealed) {
    input.type = isRevealed ? "text" : "password";
    button.setAttribute("aria-pressed", isRevealed);
  }
  button.hidden = false;
  button.addEventListener("click", () => setRevealed(input.type === "password"));
  // A browser would store a submitted text input in its autofill history.
  input.form.addEventListener("submit", () => setRevealed(false));
}

// A second submission would mail a second code and invalidate the first.
function preventDoubleSubmission(form) {
  form.addEventListener("submit", (event) => {
    if (form.hasAttribute("aria-busy")) event.preventDefault();
    form.setAttribute("aria-busy", "true");
  });
  window.addEventListener("pageshow", () => form.removeAttribute("aria-busy"));
}

document.querySelectorAll(".reveal").forEach(enablePasswordReveal);
document.querySelectorAll("form").forEach(preventDoubleSubmission);

const firstInvalidInput = document.querySelector("[aria-invalid]");
firstInvalidInput?.focus();
// Focus alone can leave the error text under the input outside the viewport.
firstInvalidInput?.scrollIntoView({ block: "center" });
