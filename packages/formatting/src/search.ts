/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  þ: "th",
};

function normaliseText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|['‘’ʼ`´]/g, "")
    .replace(/[^a-z]/g, (character) => BASE_LETTERS[character] ?? character);
}

/** Whether `text` contains every word of `searchText`, ignoring case, accents and apostrophes. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalisedText = normaliseText(text);
  return normaliseText(searchText)
    .split(/[\s,.-]+/)
    .every((word) => normalisedText.includes(word));
}
