import { createBatchQueue } from "./createBatchQueue.js";

test("items that arrive while a batch runs form one next batch", async () => {
    const laterResults = [];
    const enqueueItem = createBatchQueue(async (key, items) => {
        if (items.includes("first")) {
            laterResults.push(enqueueItem(key, "second"), enqueueItem(key, "third"));
        }
        return items.join();
    });

    expect(await enqueueItem("cup", "first")).toBe("first");
    expect(await Promise.all(laterResults)).toEqual(["second,third", "second,third"]);
});

test("each key has its own batches", async () => {
    const enqueueItem = createBatchQueue(async (key, items) => `${key}:${items}`);

    expect(await Promise.all([enqueueItem("a", 1), enqueueItem("b", 2)])).toEqual(["a:1", "b:2"]);
});

test("a failed batch rejects only its own callers", async () => {
    let laterResult;
    const enqueueItem = createBatchQueue(async (key, [item]) => {
        if (item === "failing") {
            laterResult = enqueueItem(key, "later");
            throw new Error("The batch failed.");
        }
        return item;
    });

    await expect(enqueueItem("cup", "failing")).rejects.toThrow("The batch failed.");
    expect(await laterResult).toBe("later");
});
