import { responseSummarySchema, vacancyDetailSchema } from "@aflos/rules/schemas/responses";
import { requireVacancy, toListedVacancy } from "./records.js";

export const responseRoutes = [
  {
    route: "GET /vacancies/:id",
    response: vacancyDetailSchema,
    handle: ({ state, params }) => ({
      ...toListedVacancy(requireVacancy(state, params.id)),
      clientName: "Marit Kuiper",
      clientPhone: null,
      response: null,
      confirmedTerms: null,
      overlappingShift: null,
    }),
  },
  {
    route: "GET /responses/summary",
    response: responseSummarySchema,
    handle: () => ({ waitingCount: 0, acceptedCount: 0, lastMessage: null, months: [] }),
  },
];
