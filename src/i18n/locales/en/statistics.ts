export const statistics = {
  period: {
    label: "Period",
    kind: { week: "Week", month: "Month", year: "Year", all: "All" },
    previous: { week: "Previous week", month: "Previous month", year: "Previous year" },
    next: { week: "Next week", month: "Next month", year: "Next year" },
    range: "%{from} – %{to}",
    since: "Since %{date}",
  },
  empty: {
    title: "Add records to see statistics",
    diaryMessage: "Patterns appear after your first one.",
    periodMessage: "Nothing is recorded in this period.",
  },
  prompt: {
    title: {
      week: "See your earlier weeks",
      month: "See your whole month",
      year: "See your whole year",
      all: "See it all, from the start",
    },
    message: "Members see every week, month and year. This week’s statistics are always free.",
    seeMembership: "See membership",
    backToWeek: "Back to this week",
  },
  summary: {
    recordCount: "Records",
    averageRating: "Average rating",
    totalDuration: "Total duration",
    averageDuration: "Average duration",
    ratingScale: "/ 5",
    ratingOutOfFive: "%{rating} of 5",
    notRated: "Not rated",
    hours: "%{hours} h",
    hoursAndMinutes: "%{hours} h %{minutes}",
  },
  trend: {
    title: "Trend",
    unit: { day: "records per day", month: "records per month", year: "records per year" },
  },
  duration: {
    title: "Duration",
    unit: {
      day: "average minutes by day",
      month: "average minutes by month",
      year: "average minutes by year",
    },
  },
  yearGrid: {
    title: "Your year",
    description: "Days with records",
    dayCount: { one: "%{count} day", other: "%{count} days" },
  },
  weekdays: {
    title: "Days of the week",
    finding: "%{weekday} is your most frequent day",
    description: "Records by day of the week",
  },
  timeOfDay: {
    title: "Time of day",
    finding: {
      morning: "Morning is your most frequent time",
      afternoon: "Afternoon is your most frequent time",
      evening: "Evening is your most frequent time",
      night: "Night is your most frequent time",
    },
    description: "Records by starting hour",
  },
  shares: {
    protection: "Protection",
    ofRecords: "of records",
    shareOfRecords: "%{share} of records",
    noPartner: "No partner",
    partnerNote: "A record with two partners counts for both.",
  },
  topItems: {
    place: "Top places",
    pose: "Top poses",
    prop: "Top props",
    clothing: "Top clothing",
  },
  averageRating: "average rating %{rating}",
  showAll: "Show all %{count}",
  showFewer: "Show fewer",
  /** The parts of a chart's text equivalent. */
  chart: {
    description: "%{title}. %{values}",
    value: "%{label}: %{value}",
    valueSeparator: "; ",
  },
};
