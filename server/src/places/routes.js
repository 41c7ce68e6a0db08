import { DEFAULT_PAGE_SIZE, MAX_LOCATION_LENGTH, PAGE_SIZE_RANGE } from "@aflos/rules/limits";
import {
  createIntegerSchema,
  createPageSchema,
  createQueryNumberSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from "@aflos/rules/schemas/common";
import { placeSchema } from "@aflos/rules/schemas/places";
import { z } from "zod";
import { ApiError } from "../http/api-error.js";
import { toTownPlace } from "./candidates.js";
import { findNearestTown } from "./queries.js";
import { suggestPlaces } from "./suggest-places.js";

// Admits people who live just across the border.
const MAX_NEAREST_TOWN_DISTANCE_KM = 50;

export const placeRoutes = [
  {
    method: "get",
    path: "/places",
    summary: "Suggest towns and addresses for typed text, best first",
    access: "user",
    query: z.strictObject({
      q: createTextSchema(MAX_LOCATION_LENGTH),
      limit: createQueryNumberSchema(createIntegerSchema(PAGE_SIZE_RANGE)).default(
        DEFAULT_PAGE_SIZE,
      ),
    }),
    response: createPageSchema(placeSchema),
    async handle(context, { query }) {
      const items = await suggestPlaces(context, { query: query.q, limit: query.limit });
      return { items, nextCursor: null };
    },
  },
  {
    method: "get",
    path: "/places/nearest",
    summary: "Find the town nearest to a position",
    access: "user",
    query: z.strictObject({
      lat: createQueryNumberSchema(latitudeSchema),
      lng: createQueryNumberSchema(longitudeSchema),
    }),
    response: placeSchema,
    async handle({ db }, { query }) {
      const town = await findNearestTown(db, query);
      if (town.distanceKm > MAX_NEAREST_TOWN_DISTANCE_KM) throw new ApiError(422, "no_town_nearby");
      return toTownPlace(town);
    },
  },
];
