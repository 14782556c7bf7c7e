export const UNIT_OPTIONS = [
  { value: "C", label: "°C" },
  { value: "F", label: "°F" },
] as const;
