import type { Dose } from "./administrations";
import type { Task, Visit } from "./records";

export interface CheckOutBlockers {
  doses: Dose[];
  tasks: Task[];
  count: number;
}

export function findCheckOutBlockers(visit: Pick<Visit, "doses" | "tasks">): CheckOutBlockers {
  const doses = visit.doses.filter((dose) => dose.is_responsible && !dose.administration);
  const tasks = visit.tasks.filter((task) => task.status === "open");
  return { doses, tasks, count: doses.length + tasks.length };
}
