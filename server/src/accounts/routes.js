import { dataExportSchema, deletionPreviewSchema } from "@aflos/rules/schemas/account-data";
import {
  accessTokenSchema,
  accountChangesSchema,
  accountDeletionSchema,
  accountSchema,
  passwordChangeSchema,
  signInSchema,
} from "@aflos/rules/schemas/accounts";
import { revokeAccessToken } from "./access-tokens.js";
import { changePassword } from "./change-password.js";
import { uncommonPasswordSchema } from "./common-passwords.js";
import { deleteAccount, previewDeletion } from "./delete-account.js";
import { exportUserData } from "./export-data.js";
import { requireAccount } from "./lock-caller.js";
import { findActiveAccount } from "./queries.js";
import { signIn } from "./sign-in.js";
import { updateAccount } from "./update-account.js";

export const accountRoutes = [
  {
    method: "post",
    path: "/auth/sign-in",
    summary: "Exchange an e-mail address and password for an access token",
    access: "public",
    acceptsForm: true,
    body: signInSchema,
    response: accessTokenSchema,
    handle: (context, { body, request }) => signIn(context, { ...body, ip: request.ip }),
  },
  {
    method: "post",
    path: "/auth/sign-out",
    summary: "End this access token and its device token",
    access: "user",
    handle: (context, { caller, tokenHash }) =>
      revokeAccessToken(context, { userId: caller.id, tokenHash }),
  },
  {
    method: "get",
    path: "/account",
    summary: "Get the caller's account",
    access: "user",
    response: accountSchema,
    handle: async ({ db }, { caller }) => requireAccount(await findActiveAccount(db, caller.id)),
  },
  {
    method: "patch",
    path: "/account",
    summary: "Change the caller's profile; a field that is left out keeps its value",
    access: "user",
    body: accountChangesSchema,
    response: accountSchema,
    handle: (context, { caller, body }) =>
      updateAccount(context, { userId: caller.id, changes: body }),
  },
  {
    method: "put",
    path: "/account/password",
    summary: "Change the password and end the account's other access tokens",
    access: "user",
    body: passwordChangeSchema.extend({ newPassword: uncommonPasswordSchema }),
    handle: (context, { caller, tokenHash, body, request }) =>
      changePassword(context, { ...body, userId: caller.id, tokenHash, ip: request.ip }),
  },
  {
    method: "get",
    path: "/account/export",
    summary: "Get everything that is stored about the caller",
    access: "user",
    response: dataExportSchema,
    handle: (context, { caller }) => exportUserData(context, caller.id),
  },
  {
    method: "get",
    path: "/account/deletion-preview",
    summary: "List the bookings and count the postings that deleting the account would end",
    access: "user",
    response: deletionPreviewSchema,
    handle: (context, { caller }) => previewDeletion(context, caller.id),
  },
  {
    method: "delete",
    path: "/account",
    summary: "Delete the caller's account, end its bookings and close its postings",
    access: "user",
    body: accountDeletionSchema,
    handle: (context, { caller, body, request }) =>
      deleteAccount(context, { ...body, userId: caller.id, ip: request.ip }),
  },
];
