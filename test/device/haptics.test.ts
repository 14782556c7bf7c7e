import { impactAsync, notificationAsync } from "expo-haptics";

import { hapticsService } from "@/services/device/haptics";

jest.mock("expo-haptics");

beforeEach(() => {
  jest.mocked(impactAsync).mockReset().mockResolvedValue();
  jest.mocked(notificationAsync).mockReset().mockResolvedValue();
});

afterEach(() => jest.restoreAllMocks());

it("plays a confirmation as a light impact", () => {
  hapticsService.playFeedback("confirmation");

  expect(impactAsync).toHaveBeenCalledWith("light");
});

it.each([
  ["warning", "warning"],
  ["alarm", "error"],
] as const)("plays %s as the %s notification feedback", (feedback, expectedType) => {
  hapticsService.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenCalledWith(expectedType);
});

it("logs a failure instead of throwing", async () => {
  const error = new Error("Haptics unavailable");
  const warnSpy = jest.spyOn(console, "warn").mockImplementation();
  jest.mocked(notificationAsync).mockRejectedValue(error);

  hapticsService.playFeedback("alarm");
  await new Promise((resolve) => setTimeout(resolve));

  expect(warnSpy).toHaveBeenCalledWith(error);
});
