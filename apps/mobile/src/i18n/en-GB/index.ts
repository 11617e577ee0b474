import { alerts } from "./alerts";
import { attendance } from "./attendance";
import { auth } from "./auth";
import { checkIn } from "./check-in";
import { checkOut } from "./check-out";
import { mar } from "./mar";
import { medications } from "./medications";
import { notes } from "./notes";
import { profile } from "./profile";
import { serviceUsers } from "./service-users";
import { shell } from "./shell";
import { sync } from "./sync";
import { tasks } from "./tasks";
import { today } from "./today";
import { ui } from "./ui";
import { verification } from "./verification";
import { visits } from "./visits";

export const catalogue = {
  alerts,
  attendance,
  auth,
  checkIn,
  checkOut,
  mar,
  medications,
  notes,
  profile,
  serviceUsers,
  shell,
  sync,
  tasks,
  today,
  ui,
  verification,
  visits,
} as const;
