// The token is in the fragment, which browsers never send, so it stays out of access logs.
const token = new URLSearchParams(window.location.hash.slice(1)).get("token") ?? "";

const getElement = (id) => document.getElementById(id);
const form = document.querySelector("form");
const passwordInput = getElement("password");

function showSection(id) {
  for (const section of document.querySelectorAll("section")) {
    section.hidden = section.id !== id;
  }
  getElement(id).querySelector("h1").focus();
}

function showPasswordError(message) {
  getElement("password-error").textContent = message;
  passwordInput.setAttribute("aria-invalid", "true");
  passwordInput.focus();
}

/** Resolves to `{ data }` on success and `{ errorCode }` otherwise. */
async function postJson(path, body) {
  try {
    const response = await fetch(path, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    const data = response.status === 204 ? {} : await response.json();
    return response.ok ? { data } : { errorCode: data.code };
  } catch {
    return { errorCode: "network_error" };
  }
}

async function checkToken() {
  const { data, errorCode } = await postJson("/auth/check-password-token", { token });
  if (!data) {
    showSection(errorCode === "invalid_password_token" ? "invalid" : "unreachable");
    return;
  }
  getElement("email").value = data.email;
  getElement("organisation-name").textContent = data.organisation_name;
  getElement("min-length").textContent = data.min_password_length;
  getElement("console-link").hidden = data.role === "care_worker";
  passwordInput.minLength = data.min_password_length;
  showSection("password-entry");
}

async function savePassword(event) {
  event.preventDefault();
  const password = passwordInput.value;
  if ([...password].length < passwordInput.minLength) {
    showPasswordError(`Use at least ${passwordInput.minLength} characters.`);
    return;
  }
  const submitButton = form.querySelector("button");
  submitButton.disabled = true;
  const { data, errorCode } = await postJson("/auth/set-password", { token, password });
  submitButton.disabled = false;

  if (data) {
    showSection("saved");
  } else if (errorCode === "invalid_password_token") {
    showSection("invalid");
  } else if (errorCode === "validation_failed") {
    showPasswordError("That password is too long. Choose a shorter one.");
  } else {
    showPasswordError("Your password wasn't saved. Check your signal or Wi-Fi, then try again.");
  }
}

form.addEventListener("submit", savePassword);
getElement("retry").addEventListener("click", checkToken);
getElement("reveal").addEventListener("change", (event) => {
  passwordInput.type = event.target.checked ? "text" : "password";
});
// A second link opened in the same tab changes only the fragment.
window.addEventListener("hashchange", () => window.location.reload());
checkToken();
