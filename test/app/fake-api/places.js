import { createPageSchema } from "@aflos/rules/schemas/common";
import { placeSchema } from "@aflos/rules/schemas/places";
import { buildPage } from "./records.js";

const AMERSFOORT = {
  text: "Amersfoort",
  lat: 52.155,
  lng: 5.3875,
  approximate: false,
  postcode: null,
  province: "Utrecht",
};

export const placeRoutes = [
  {
    route: "GET /places",
    response: createPageSchema(placeSchema),
    handle: () => buildPage([AMERSFOORT]),
  },
  { route: "GET /places/nearest", response: placeSchema, handle: () => AMERSFOORT },
];
