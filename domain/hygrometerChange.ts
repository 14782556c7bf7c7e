import { z } from "zod/v3";

export const hygrometerChangeSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("new") }),
  z.object({ type: z.literal("moved"), sourceHumidorId: z.string() }),
  z.object({ type: z.literal("adjusted") }),
]);

/** The offset belongs to the instrument, so each change replaces it. */
export type HygrometerChange = z.infer<typeof hygrometerChangeSchema>;
