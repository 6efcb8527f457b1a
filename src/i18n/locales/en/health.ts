export const health = {
  title: "Health",
  import: "Import from Health",
  openSettings: "Open settings",
  settingsFailed: "The settings couldn’t be opened. You’ll find them in your phone’s health app.",
  result: {
    imported: "Heart rate and calories imported.",
    noHeartRate: "Calories imported. Health has no heart rate for this time.",
    noCalories: "Heart rate imported. Health has no calories for this time.",
    noData: "No health data for this time",
    denied: "Allow Health access in system settings",
    unavailable: "Health isn’t available on this phone. You can still type the values.",
    failed: "Health couldn’t be read. Please try again.",
    noDuration: "Enter a duration first, so Linen knows which time to read.",
  },
  outOfRange: {
    calories:
      "Health reported %{value} kcal. A record takes %{min} to %{max}, so that was left out.",
    hrAvg:
      "Health reported an average of %{value} bpm. A record takes %{min} to %{max}, so that was left out.",
    hrMax:
      "Health reported a max of %{value} bpm. A record takes %{min} to %{max}, so that was left out.",
  },
  permission: {
    notRequested: {
      value: "Not set up",
      title: "Fill in records from your watch",
      message: "Members can import heart rate and calories. Typing them is always free.",
    },
    granted: {
      value: "Allowed",
      title: "Health access is allowed",
      message: "Use “Import from Health” in a record to fill in heart rate and calories.",
    },
    unknown: {
      value: "Set in Health",
      title: "Access is set in the Health app",
      message:
        "This phone doesn’t tell apps what you allowed. To check, open Health, tap your picture, then Apps and Linen.",
    },
    denied: {
      value: "Not allowed",
      title: "Health access is off",
      message: "Allow Health access in system settings to import heart rate and calories.",
    },
    unavailable: {
      value: "Unavailable",
      title: "Health isn’t available",
      message:
        "This phone has no health app that Linen can read, or it needs an update. You can still type the values.",
    },
  },
  allow: "Allow Health access",
  requestFailed: "Health didn’t answer. Please try again.",
  androidStoreName: "Health Connect",
  androidStoreDescription: "Where Linen reads health data on this phone",
  factsTitle: "How it works",
  facts: {
    scope: { title: "Two measurements", description: "Just heart rate and active energy" },
    timing: { title: "Only when you ask", description: "And only for the time of that record" },
    readOnly: { title: "Nothing goes back", description: "Linen never writes to Health" },
  },
};
