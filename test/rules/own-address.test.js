import assert from "node:assert/strict";
import { test } from "node:test";
import { completeOwnAddress } from "@aflos/rules/own-address";

const EXPECTED_ADDRESS_BY_TYPED_TEXT = {
  "": "Holten",
  Rijssen: "Rijssen",
  "Haarstraat 3": "Haarstraat 3, Holten",
  "Haarstraat 3 bis, ": "Haarstraat 3 bis, Holten",
  "Haarstraat 3, Rijssen": "Haarstraat 3, Rijssen",
  "Haarstraat 3a De Lutte": "Haarstraat 3a, De Lutte",
  "Haarstraat 3, 7462 AK Rijssen": "Haarstraat 3, 7462 AK, Rijssen",
  "7462AK 3": "7462AK 3, Holten",
};

for (const [typedText, expected] of Object.entries(EXPECTED_ADDRESS_BY_TYPED_TEXT)) {
  test(`"${typedText}" near Holten is completed to "${expected}"`, () => {
    assert.equal(completeOwnAddress(typedText, "Holten"), expected);
  });
}
