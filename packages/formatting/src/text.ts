function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

function getInitial(word: string): string {
  return ([...word][0] ?? "").toUpperCase();
}

/** Counts Unicode code points, as the server's length limits do. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export function getFirstName(fullName: string): string {
  return splitWords(fullName)[0] ?? "";
}

/** "ME" for "Margaret Anne Ellis" */
export function getInitials(fullName: string): string {
  const [firstName = "", ...otherNames] = splitWords(fullName);
  return [firstName, ...otherNames.slice(-1)].map(getInitial).join("");
}

/** "M. Ellis" for "Margaret Anne Ellis" */
export function abbreviateName(fullName: string): string {
  const [firstName = "", ...otherNames] = splitWords(fullName);
  const lastName = otherNames.pop();
  return lastName ? `${getInitial(firstName)}. ${lastName}` : firstName;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
