import { taskFormSchema } from "@/domain/forms/taskForm";

import { createForm } from "./createForm";

describe("the task form", () => {
  const { parseFields, getErrors } = createForm(taskFormSchema, {
    enabled: true,
    humidorId: "humidor-1",
    title: "Test the lid seal",
    intervalDays: "30",
    timeOfDay: "18:00",
  });

  it.each([1, 365])("accepts an interval of %d", (intervalDays) => {
    expect(parseFields({ intervalDays: ` ${intervalDays} ` }).intervalDays).toBe(intervalDays);
  });

  it.each(["", "0", "366", "1,5", "7 days"])("names the limits for the interval %j", (text) => {
    expect(getErrors({ intervalDays: text })).toEqual({
      intervalDays: ["Enter a whole number from 1 to 365."],
    });
  });

  it("rejects a title of 41 characters", () => {
    expect(getErrors({ title: "a".repeat(41) }).title).toEqual(["Use 40 characters or fewer."]);
  });

  it("reports every invalid field at once", () => {
    const errors = getErrors({ title: " ", intervalDays: "", timeOfDay: "24:00" });

    expect(Object.keys(errors)).toEqual(["title", "intervalDays", "timeOfDay"]);
  });
});

it("removes unstorable characters from a title, and keeps a surrogate pair", () => {
  const fields = {
    humidorId: "id",
    title: "A\0\ud83d🌿",
    intervalDays: "7",
    timeOfDay: "18:00",
    enabled: true,
  };

  expect(taskFormSchema.parse(fields).title).toBe("A🌿");
});
