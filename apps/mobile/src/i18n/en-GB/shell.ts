export const shell = {
  appName: "Homeround",
  tabs: { today: "Today", directory: "Directory", alerts: "Alerts", profile: "Profile" },
  renderError: {
    title: "This screen stopped working",
    message:
      "Everything you saved is still on this phone. Try again, and call the office if it keeps happening.",
  },
} as const;
