import * as fc from "fast-check";

import { deleteAllData, exportAllData, pickExportFile, restoreData } from "@/store/data/thunks";
import { startStore } from "@/test/support/startStore";

import { appDataArbitrary } from "./appDataArbitrary";

it("has equal data after export, delete all and restore", async () => {
  const property = fc.asyncProperty(appDataArbitrary, async (data) => {
    const app = await startStore();
    // A first restore staggers the generated due dates, as every write does.
    await app.dispatchThunk(restoreData(data));
    const stateBefore = await app.captureState();

    await app.dispatchThunk(exportAllData());
    await app.dispatchThunk(deleteAllData());
    app.files.setPickedFile(app.files.sharedFiles[0].content);
    await app.dispatchThunk(restoreData(await app.dispatchThunk(pickExportFile())));

    expect(await app.captureState()).toEqual(stateBefore);
  });

  await fc.assert(property, { seed: 1, numRuns: 50 });
});
