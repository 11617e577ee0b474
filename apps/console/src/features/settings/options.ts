export const CHECKIN_METHOD_OPTIONS = [
  {
    value: "either",
    label: "Location or QR code",
    description: "Workers use whichever works at the door.",
  },
  {
    value: "gps",
    label: "Location only",
    description: "The phone must be near the person's home.",
  },
  {
    value: "qr",
    label: "QR code only",
    description: "Workers scan the poster in the person's home.",
  },
] as const;

export const MANUAL_CHECKIN_OPTIONS = [
  {
    value: true,
    label: "Allow manual check-in",
    description: "They give a reason and carry on. Each one comes to Needs attention.",
  },
  {
    value: false,
    label: "They must phone the office",
    description: "They record the visit on paper, and you add it under Late entries.",
  },
] as const;

export const FLAG_ROLE_OPTIONS = [
  { value: "coordinator", label: "Coordinators" },
  { value: "administrator", label: "Administrators" },
] as const;
