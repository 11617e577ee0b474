:root {
  color-scheme: light dark;
  --background: #e8f0e8;
  --surface: #ffffff;
  --foreground: #212529;
  --muted: #565e64;
  --muted-tint: #eceff1;
  --control: #7d868d;
  --primary: #005fcc;
  --on-primary: #ffffff;
  --success: #1b6e30;
  --danger: #b02a37;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111714;
    --surface: #1c2420;
    --foreground: #eef2ef;
    --muted: #a9b4ae;
    --muted-tint: #2a332f;
    --control: #7c8882;
    --primary: #7db7ff;
    --on-primary: #0b1a2e;
    --success: #7fd694;
    --danger: #ff9aa3;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 2rem 1.25rem;
  background: var(--background);
  color: var(--foreground);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin-bottom: 1.5rem;
  color: var(--primary);
  font-size: 1.25rem;
  font-weight: 700;
}

main {
  padding: 1.5rem 1.25rem;
  border-radius: 1.5rem;
  background: var(--surface);
}

h1 {
  margin-bottom: 0.5rem;
  outline: none;
  font-size: 1.5rem;
  line-height: 1.25;
}

p {
  color: var(--muted);
}

label {
  display: block;
  margin-top: 1.25rem;
  font-weight: 600;
}

input:not([type="checkbox"]) {
  width: 100%;
  min-height: 3.5rem;
  margin-top: 0.375rem;
  padding: 0 1rem;
  border: 1px solid var(--control);
  border-radius: 0.75rem;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

form input[readonly] {
  border-color: transparent;
  background: var(--muted-tint);
}

form input[aria-invalid="true"] {
  border-color: var(--danger);
}

:is(input, .button):focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 3rem;
  margin-top: 0;
  font-weight: 400;
}

.checkbox input {
  width: 1.5rem;
  height: 1.5rem;
  accent-color: var(--primary);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 3.5rem;
  margin-top: 1rem;
  border: 0;
  border-radius: 0.75rem;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:is(:active, :disabled) {
  opacity: 0.7;
}

.hint {
  font-size: 0.875rem;
}

.error {
  margin-top: 0.375rem;
  color: var(--danger);
}

.success {
  color: var(--success);
}
