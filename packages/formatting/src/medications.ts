/** "Metformin 500 mg" */
export function formatMedicationName(medication: {
  name: string;
  strength: string | null;
}): string {
  return [medication.name, medication.strength].filter(Boolean).join(" ");
}
