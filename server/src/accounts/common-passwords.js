import { newPasswordSchema } from "@aflos/rules/schemas/accounts";
import { failWith } from "@aflos/rules/schemas/common";
import { dictionary } from "@zxcvbn-ts/language-common";

const COMMON_PASSWORDS = new Set(dictionary["passwords-common"]);
// That list is mostly English, and leaves out repetitions and sequences.
const COMMON_PATTERNS = [
  /^(?:aflos|welkom|welcome|wachtwoord|password|geheim|huisarts|waarnemer|dokter)[\d!?.@#]*$/,
  /^(.{1,4})\1+$/u,
];
const SEQUENCES = "01234567890 09876543210 abcdefghijklmnopqrstuvwxyz qwertyuiop asdfghjkl";

function isCommonPassword(password) {
  const text = password.trim().toLowerCase();
  return (
    COMMON_PASSWORDS.has(text) ||
    SEQUENCES.includes(text) ||
    COMMON_PATTERNS.some((pattern) => pattern.test(text))
  );
}

/** Only the server applies this rule, because its list is too large for the app bundle. */
export const uncommonPasswordSchema = newPasswordSchema.refine(
  (password) => !isCommonPassword(password),
  failWith("passwordTooCommon"),
);
