import { createDeviceLocalization } from "../../src/services/device/localization";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

const { getLocales, getCalendars } = jest.requireMock("expo-localization");

const CALENDAR = { timeZone: "Europe/Berlin", firstWeekday: 2, uses24hourClock: true };
const localization = createDeviceLocalization();

beforeEach(() => {
  getCalendars.mockReturnValue([CALENDAR]);
  getLocales.mockReturnValue([
    { languageTag: "de-DE", decimalSeparator: "," },
    { languageTag: "en-US", decimalSeparator: "." },
  ]);
});

it("combines the device's locales and calendar", () => {
  expect(localization.getDeviceLocale()).toEqual({
    languageTags: ["de-DE", "en-US"],
    timeZone: "Europe/Berlin",
    firstWeekday: 1,
    uses24HourClock: true,
    decimalSeparator: ",",
  });
});

it.each([
  [1, 0],
  [7, 6],
  [null, 1],
])("maps the first weekday %s to %d", (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ ...CALENDAR, firstWeekday }]);
  expect(localization.getDeviceLocale().firstWeekday).toBe(expected);
});

it("reads a changed time zone", () => {
  localization.getDeviceLocale();
  getCalendars.mockReturnValue([{ ...CALENDAR, timeZone: "Asia/Tokyo" }]);
  expect(localization.getDeviceLocale().timeZone).toBe("Asia/Tokyo");
});
