import { postingChangesSchema, postingInputSchema } from "@aflos/rules/schemas/postings";
import { vacancySchema } from "@aflos/rules/schemas/vacancies";
import { closeVacancy, deleteVacancy } from "./close-vacancy.js";
import { editVacancy } from "./edit-vacancy.js";
import { postVacancy } from "./publish-vacancies.js";
import { findVacancy } from "./queries.js";

export const vacancyRoutes = [
  {
    method: "post",
    path: "/vacancies",
    summary: "Publish a vacancy",
    access: "client",
    idempotent: true,
    body: postingInputSchema,
    status: 201,
    response: vacancySchema,
    handle: (context, { caller, body, idempotencyKey }) =>
      postVacancy(context, { clientId: caller.id, posting: body, idempotencyKey }),
  },
  {
    method: "patch",
    path: "/vacancies/:id",
    summary: "Edit or close one's own vacancy",
    access: "client",
    body: postingChangesSchema,
    response: vacancySchema,
    handle(context, { caller, params, body: { status, version, ...changes } }) {
      const target = { vacancyId: params.id, clientId: caller.id };
      return context.db.runTransaction(async (transaction) => {
        if (status === "closed") await closeVacancy(context, transaction, target);
        else await editVacancy(context, transaction, { ...target, version, changes });
        return findVacancy(transaction, params.id, context.clock.now());
      });
    },
  },
  {
    method: "delete",
    path: "/vacancies/:id",
    summary: "Delete one's own vacancy, unless it has a booking",
    access: "client",
    handle: (context, { caller, params }) =>
      context.db.runTransaction((transaction) =>
        deleteVacancy(context, transaction, { vacancyId: params.id, clientId: caller.id }),
      ),
  },
];
