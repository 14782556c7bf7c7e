import * as fc from "fast-check";

import { InvalidExportError } from "@/domain/exports/exportFile";
import { TABLE_NAMES } from "@/domain/records";
import { pickExportFile, restoreData } from "@/store/data/thunks";
import { buildPopulatedData } from "@/test/support/populatedData";
import { startStore } from "@/test/support/startStore";

import { VERSION_2_EXPORT } from "./fixtures";
import { expectInvariants } from "./invariants";

const original = JSON.parse(VERSION_2_EXPORT);
const originalBytes = Buffer.from(JSON.stringify(original));

const listObjects = (file) => [file, file.settings, ...TABLE_NAMES.flatMap((table) => file[table])];

/** Returns the export's text after `mutateFile` has changed a copy of it. */
function editExport(mutateFile) {
  const file = JSON.parse(VERSION_2_EXPORT);
  mutateFile(file);
  return JSON.stringify(file);
}

function replaceValue([{ objectIndex, key }, value]) {
  return editExport((file) => (listObjects(file)[objectIndex][key] = value));
}

function replaceBytes([start, length, insertedBytes]) {
  const remainder = originalBytes.subarray(start + length);
  return Buffer.concat([originalBytes.subarray(0, start), Buffer.from(insertedBytes), remainder]);
}

const fields = listObjects(original).flatMap((object, objectIndex) =>
  Object.entries(object).map(([key, value]) => ({ objectIndex, key, value })),
);
const digitIndexes = [...originalBytes.toString("latin1").matchAll(/\d/g)].map(
  ({ index }) => index,
);

const field = fc.constantFrom(...fields);
const byteIndex = fc.nat(originalBytes.length - 1);
const recordPosition = fc.tuple(fc.constantFrom(...TABLE_NAMES), fc.nat());
const boundaryValue = fc.constantFrom(
  ...[undefined, null, true, [], {}, [6], -11, -1, 0, 0.5, 101, 366, 2 ** 53, 1e308],
  ...["", " ", "a\0b", "x".repeat(41), "__proto__", "24:00", "2027-02-30"],
  ...["9999-12-31", "1900-01-01T00:00:00.000Z", "2027-03-10T12:00Z"],
  ...["2999-12-31T00:00:00.000Z", "\ud83d".repeat(40)],
);
const fieldWithOtherValue = field.chain((target) => {
  const values = fields.filter(({ key }) => key === target.key).map(({ value }) => value);
  return fc.tuple(fc.constant(target), fc.constantFrom(...values));
});

const CORRUPT_FILES = {
  "a truncated end": byteIndex.map((length) => originalBytes.subarray(0, length)),
  "overwritten bytes": fc
    .tuple(byteIndex, fc.nat(4), fc.uint8Array({ maxLength: 4 }))
    .map(replaceBytes),
  "a changed digit": fc
    .tuple(fc.constantFrom(...digitIndexes), fc.constant(1), fc.nat(9).map(String))
    .map(replaceBytes),
  "a boundary value": fc.tuple(field, boundaryValue).map(replaceValue),
  "a random JSON value": fc.tuple(field, fc.jsonValue()).map(replaceValue),
  "the value of another record": fieldWithOtherValue.map(replaceValue),
  "a version 1 header and a boundary value": fc
    .tuple(field, boundaryValue)
    .map((change) => JSON.stringify({ ...JSON.parse(replaceValue(change)), formatVersion: 1 })),
  "a missing record": recordPosition.map(([table, index]) =>
    editExport((file) => file[table].splice(index % file[table].length, 1)),
  ),
  "a record repeated under a new id": recordPosition.map(([table, index]) =>
    editExport((file) =>
      file[table].push({ ...file[table][index % file[table].length], id: "new" }),
    ),
  ),
};

it.each(Object.entries(CORRUPT_FILES))(
  "restores an export with %s as valid data, or rejects it with nothing changed",
  async (_description, corruptFile) => {
    const app = await startStore(buildPopulatedData());
    const property = fc.asyncProperty(corruptFile, async (content) => {
      const stateBefore = await app.captureState();
      app.files.setPickedFile(content);

      const [result] = await Promise.allSettled([app.dispatchThunk(pickExportFile())]);

      if (result.status === "fulfilled") {
        await app.dispatchThunk(restoreData(result.value));
        await expectInvariants(app);
      } else {
        expect(result.reason).toBeInstanceOf(InvalidExportError);
        expect(await app.captureState()).toEqual(stateBefore);
      }
    });

    await fc.assert(property, { seed: 1, numRuns: 60, unbiased: true });
  },
);
