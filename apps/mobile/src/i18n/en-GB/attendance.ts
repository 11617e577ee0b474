const notSaved = {
  title: "That wasn't saved",
  message: "Nothing was recorded. Try again, and call the office if it keeps happening.",
} as const;

/** Text that check-in and check-out share. */
export const attendance = {
  distance: "{{distance}} m",
  distanceCaption: "from the address",
  distanceFromAddress: "{{distance}} m from the address",
  recorded: { check_in: "Checked in {{time}}", check_out: "Checked out {{time}}" },
  evidence: {
    gps: "Location confirmed",
    qr: "QR code scanned",
    manual: "Recorded manually",
    office: "Recorded by the office",
  },
  closedByOffice: "Closed by the office",
  noCheckOut: "No check-out was recorded",
  next: { check_in: "Start the visit", check_out: "Back to your visits" },
  switchTo: { qr: "Scan QR code instead", gps: "Use my location instead" },
  noCoordinates: {
    title: "This home isn't on the map yet",
    message: "Your location can't be checked against it. Ask the office to add it.",
  },
  gps: {
    reading: { title: "Finding your location", message: "This can take up to 15 seconds." },
    outside_geofence: {
      check_in: "You're too far away to check in",
      check_out: "You're too far away to check out",
      message:
        "You need to be within {{geofence}} m of {{name}}'s home. Your location is accurate to {{accuracy}} m.",
    },
    poor_accuracy: {
      check_in: "Your location isn't accurate enough to check in",
      check_out: "Your location isn't accurate enough to check out",
      message:
        "It's only accurate to {{accuracy}} m, and needs to be {{maxAccuracy}} m or better. Stand outside or by a window, then try again.",
    },
    permission_denied: {
      title: "Homeround needs your location",
      message:
        "It shows that you're at the visit, and is only read when you check in or out. Allow location in Settings, then try again.",
    },
    approximate_only: {
      title: "Turn on precise location",
      message:
        "Homeround can only see roughly where you are. Turn on precise location in Settings, then try again.",
    },
    services_off: {
      title: "Location is switched off",
      message: "Switch on Location in your phone's settings, then try again.",
    },
    timeout: {
      title: "We couldn't find you in time",
      message: "The GPS signal is weak here. Stand outside or by a window, then try again.",
    },
    unavailable: {
      title: "Your location isn't available",
      message: "Stand outside or by a window, then try again.",
    },
    not_saved: notSaved,
  },
  qr: {
    instruction: "Point the camera at the Homeround code in {{name}}'s home.",
    mismatch: "This code is not for this visit",
    torchOn: "Turn torch on",
    torchOff: "Turn torch off",
    permission: {
      title: "Homeround needs the camera",
      message: "It scans the code that shows you're at the visit. Allow the camera in Settings.",
    },
    camera_failed: {
      title: "The camera didn't start",
      message: "Close any other app that is using it, then try again.",
    },
    not_saved: notSaved,
  },
  manual: {
    check_in: "Check in manually",
    check_out: "Check out manually",
    followUp: "The office will see your reason, and your location if the phone can find it.",
    reasons: {
      noGps: "No GPS signal",
      wrongPin: "Map pin is wrong",
      codeMissing: "QR code missing",
      runningLate: "Running late",
      alreadyLeft: "I've already left",
    },
  },
} as const;
