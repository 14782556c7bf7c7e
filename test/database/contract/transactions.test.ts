import { setImmediate } from "node:timers/promises";

import { buildHumidor } from "@/test/support/builders";

import { listRecords, REPOSITORIES, saveRecords } from "../repositories";

describe.each(REPOSITORIES)("transactions of the $name repository", ({ createRepository }) => {
  const error = new Error("Operation failed");
  let repository;

  function runFailingTransaction() {
    return repository.runTransaction(async (transaction) => {
      await transaction.deleteAllRecords();
      await transaction.saveRecords("humidors", [buildHumidor({ id: "uncommitted" })]);
      await setImmediate();
      throw error;
    });
  }

  async function listHumidorIds() {
    return (await listRecords(repository, "humidors")).map(({ id }) => id);
  }

  beforeEach(async () => {
    repository = await createRepository();
  });

  it("reads its own writes", async () => {
    const recordCount = await repository.runTransaction(async (transaction) => {
      await transaction.saveRecords("humidors", [buildHumidor()]);
      return transaction.countRecords("humidors");
    });

    expect(recordCount).toBe(1);
  });

  it("rolls back inserts and deletions when the operation rejects", async () => {
    await saveRecords(repository, "humidors", [buildHumidor({ id: "committed" })]);

    await expect(runFailingTransaction()).rejects.toBe(error);

    expect(await listHumidorIds()).toEqual(["committed"]);
  });

  it("commits the transactions that overlap a failing one", async () => {
    await Promise.allSettled([
      saveRecords(repository, "humidors", [buildHumidor({ id: "before" })]),
      runFailingTransaction(),
      saveRecords(repository, "humidors", [buildHumidor({ id: "after" })]),
    ]);

    expect(await listHumidorIds()).toEqual(["before", "after"]);
  });

  it("shows an overlapping query no uncommitted record", async () => {
    const [, query] = await Promise.allSettled([
      runFailingTransaction(),
      setImmediate().then(listHumidorIds),
    ]);

    expect(query.value).toEqual([]);
  });

  it("runs overlapping transactions one at a time, in call order", async () => {
    const appendHumidor = (prefix) =>
      repository.runTransaction(async (transaction) => {
        const index = await transaction.countRecords("humidors");
        await setImmediate();
        await transaction.saveRecords("humidors", [buildHumidor({ id: `${prefix}${index}` })]);
      });

    await Promise.all(["a", "b", "c"].map(appendHumidor));

    expect(await listHumidorIds()).toEqual(["a0", "b1", "c2"]);
  });
});
