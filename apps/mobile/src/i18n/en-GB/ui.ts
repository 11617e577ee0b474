export const ui = {
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  save: "Save",
  retry: "Try again",
  loading: "Loading",
  openSettings: "Open Settings",
  showPassword: "Show password",
  hidePassword: "Hide password",
  clearSearch: "Clear search",
  discard: {
    title: "Discard what you typed?",
    message: "It hasn't been saved.",
    cancel: "Keep editing",
    confirm: "Discard",
  },
  error: {
    title: "This didn't load",
    message: "Something went wrong. Try again, and call the office if it keeps happening.",
  },
  offline: {
    title: "Not saved on this phone",
    message: "You're offline and this hasn't been downloaded yet. Try again when you have signal.",
  },
  denied: {
    title: "Access denied",
    message: "This isn't assigned to you. If you need it, ask your coordinator.",
  },
  reason: {
    question: "What was the reason?",
    detailLabel: "Add more detail",
    label: "Reason",
    choiceRequired: "Choose a reason, or type at least {{minLength}} characters.",
    too_short: "Type at least {{minLength}} characters.",
    too_long: "That's too long. Keep it to {{maxLength}} characters.",
    invalid_character: "Part of that text can't be saved. Clear it and type it again.",
  },
} as const;
