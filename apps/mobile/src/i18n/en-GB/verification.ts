export const verification = {
  title: "Verify pack",
  startFor: "Verify pack, {{medication}}",
  continueFor: "Take after photo, {{medication}}",
  resultLink: "Pack check: {{status}}",
  resultLinkFor: "Pack check: {{status}}, {{medication}}",
  backToMedications: "Back to medications",
  steps: {
    progress: "Step {{number}} of 3: {{name}}",
    before: "Before",
    record: "Give dose",
    after: "After",
  },
  photo: {
    before: "Before",
    after: "After",
    description: {
      before: "The pack before the dose",
      after: "The pack after the dose",
    },
    ringed_one: "{{description}}, with the emptied pocket ringed",
    ringed_other: "{{description}}, with {{count}} emptied pockets ringed",
    loadFailed: "Photo not loaded. Tap to try again.",
  },
  camera: {
    instruction: {
      before: "Lay one whole pack flat in the frame, pockets up. Keep your fingers off it.",
      after: "Line up one whole pack with the faint photo. Keep your fingers off it.",
      review: "Can you see every pocket clearly?",
    },
    takePhoto: { before: "Take before photo", after: "Take after photo" },
    turnTorchOn: "Turn torch on",
    turnTorchOff: "Turn torch off",
    retake: "Retake",
    submit: "Check pack",
    captureFailed: "The photo was not taken. Try again.",
    saveFailed: "The photo was not saved. Free some space on this phone and try again.",
    deniedTitle: "Camera access is off",
    deniedMessage:
      "Turn on the camera in Settings to photograph the pack. You can still record the dose without photos.",
    failedTitle: "The camera did not start",
    failedMessage:
      "Close any other app that uses the camera. You can still record the dose without photos.",
  },
  record: {
    saved: "Before photo saved",
    instruction: "Now give the dose, then record it below.",
    retakeBefore: "Retake before photo",
  },
  unavailable: {
    title: "No pack check for this dose",
    message:
      "A pack check starts with a photo before you give and record the dose, during the visit.",
  },
  status: {
    queued: "Queued",
    failed: "Not sent",
    pending: "Checking",
    verified: "Verified",
    mismatch: "Mismatch",
    unable: "Unable to check",
  },
  summary: {
    queued:
      "The photos are saved on this phone. They will be sent and checked when there is a signal.",
    failed: "The photos could not be added to this dose. They are still on this phone.",
    pending: "The two photos are being compared. This takes up to 30 seconds.",
  },
  advice: {
    queued: "You can carry on with the visit.",
    failed: "To see why, or to delete the photos, open Sync from Profile.",
    pending: "You can carry on with the visit.",
    verified: "This checks the pockets only, not which medicine it was or that it was swallowed.",
    mismatch:
      "The dose is still recorded and the office has been told. Check the pack, and ring the office if the wrong amount was given.",
    unable: "The dose is still recorded.",
  },
  checkedAt: "Checked {{time}}",
  retakeAfter: "Retake after photo",
  retakeBoth: "Retake both photos",
  retakeBothDialog: {
    title: "Is the dose still in the pack?",
    message:
      "A new before photo only works if you have not taken the dose out yet. Never take out another dose for a photo.",
    confirm: "Yes, retake both",
    cancel: "No, keep this result",
  },
  sendAgain: "Send photos again",
  queueTitle: "Pack photos",
  failureCauses: {
    doseNotFound:
      "The office's system can't find this dose. If your coordinator accepts your entry, the photos can be sent.",
    invalidPhotos: "The office's system can't use these photos.",
    refused: "The office's system didn't accept these photos.",
    unreadable: "This phone couldn't read these photos.",
  },
  delete: {
    action: "Delete photos",
    actionFor: "Delete photos, {{label}}",
    title: "Delete these photos?",
    message:
      "They will never be checked, and you can't get them back. Your entry for the dose doesn't change.",
    failed: "The photos weren't deleted. Try again.",
    cancel: "Keep photos",
  },
} as const;
