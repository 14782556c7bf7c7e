import { shallowEqual } from "react-redux";

import { toLocalDate } from "@/domain/dates";
import { isAway } from "@/domain/reminders/absence";
import { useAppSelector } from "@/hooks/useStore";
import { selectAwayUntil } from "@/store/settings/slice";
import { selectIsTaskUnneeded } from "@/store/tasks/selectors";

import { useTaskAgenda } from "./useTaskAgenda";

/** More would push the humidors off the screen. */
const MAX_DUE_COUNT = 3;

/** Divides the enabled tasks between the top of Home and its list of later tasks. */
export function useHomeAgenda() {
  const { now, dueTasks, upcomingTasks } = useTaskAgenda();
  const unneededTasks = useAppSelector(
    (state) => dueTasks.filter((task) => selectIsTaskUnneeded(state, task, now)),
    shallowEqual,
  );
  const orderedTasks = [
    ...dueTasks.filter((task) => !unneededTasks.includes(task)),
    ...unneededTasks,
  ];
  const isAbsent = isAway(useAppSelector(selectAwayUntil), toLocalDate(now));
  const shownUpcomingCount = dueTasks.length === 0 && !isAbsent ? 1 : 0;
  return {
    now,
    isAbsent,
    shownTasks: [
      ...orderedTasks.slice(0, MAX_DUE_COUNT),
      ...upcomingTasks.slice(0, shownUpcomingCount),
    ],
    hiddenDueCount: dueTasks.length - MAX_DUE_COUNT,
    laterTasks: upcomingTasks.slice(shownUpcomingCount),
  };
}
