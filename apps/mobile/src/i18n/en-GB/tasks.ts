export const tasks = {
  done: "Done",
  notDone: "Not done",
  toDo: "To do",
  notRecorded: "Not recorded",
  undo: "Undo",
  checkInFirst: "Check in to record tasks.",
  reasons: {
    declined: "They said no",
    alreadyDone: "Already done",
    notNeeded: "Not needed today",
    noTime: "Ran out of time",
  },
  empty: {
    title: "No tasks for this visit",
    message: "If you help with something, add a note about it.",
  },
} as const;
