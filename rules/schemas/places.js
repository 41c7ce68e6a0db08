import { z } from "zod";
import { latitudeSchema, longitudeSchema } from "./common.js";

export const placeSchema = z.strictObject({
  text: z.string().meta({ description: "Its last comma-separated part is the town." }),
  lat: latitudeSchema,
  lng: longitudeSchema,
  approximate: z.boolean().meta({ description: "The point is less precise than the text." }),
  postcode: z.string().nullable(),
  province: z.string().nullable(),
});
