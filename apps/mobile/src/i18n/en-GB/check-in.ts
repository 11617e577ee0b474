export const checkIn = {
  title: "Check in",
  opensAt: "You can check in from {{time}}.",
  closed: "It's too late to check in",
  closedAt: "Check-in was open until {{time}}.",
  help: {
    title: "I can't check in",
    noAccessDescription: "Nobody came to the door, or you can't get in",
    manualDescription: "You're at the visit. Give a reason and carry on",
  },
  noAccess: {
    title: "No answer",
    emergency: "If you think someone is hurt or in danger, call 999 first.",
    offline: "You're offline, so the office will not be told yet. Call them.",
    question: "What happened?",
    choices: {
      knocked: "Knocked, no reply",
      phoned: "Knocked and phoned",
      keySafe: "Key won't work",
      out: "Told they're out",
    },
    submit: "Report no answer",
  },
} as const;
