import { addDays } from "@homeround/formatting";
import { expect } from "@playwright/test";

import { test } from "../support/device-fixtures";
import { listRejectedActions } from "../support/admin-requests";
import { countDiscrepancies } from "./discrepancies";
import { createRandomGenerator } from "./random";
import { createSchedule } from "./schedule";
import { Simulation } from "./simulation";

const ACTION_COUNT = Number(process.env.SIMULATION_ACTION_COUNT ?? 200);
const SEED = process.env.SIMULATION_SEED ?? "1";
const FIRST_DATE = "2027-01-16";
const TIMEOUT_PER_ACTION_MS = 2000;

test("no action is lost, duplicated, misattributed or reordered under random faults", async ({
  admin,
  clock,
  device,
  server,
}) => {
  test.setTimeout(test.info().timeout + ACTION_COUNT * TIMEOUT_PER_ACTION_MS);
  const schedule = await createSchedule(admin, createRandomGenerator(`${SEED}:rota`));
  const simulation = new Simulation({ seed: SEED, server, device, setTime: clock.setTime });

  for (let date = FIRST_DATE; simulation.actionCount < ACTION_COUNT; date = addDays(date, 1)) {
    for (const visit of await schedule.planDay(date)) {
      await simulation.performVisit(visit);
      await server.runPeriodicJobs();
    }
  }
  for (const worker of schedule.workers) await simulation.drainQueue(worker);

  const { actionCount, actionsByVisitId, displayErrorCount, faultCounts } = simulation;
  const errorCounts = {
    ...(await countDiscrepancies(admin, actionsByVisitId)),
    rejected: (await listRejectedActions(admin)).length,
    displayedWrongly: displayErrorCount,
  };
  console.log({ seed: SEED, actionCount, faultCounts, errorCounts });
  expect(errorCounts).toEqual({
    lost: 0,
    duplicated: 0,
    wrongWorker: 0,
    outOfOrder: 0,
    rejected: 0,
    displayedWrongly: 0,
  });
});
