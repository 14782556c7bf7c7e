import { HomeTasks } from "@/components/tasks/HomeTasks";

export { HomeTasks } from "@/components/tasks/HomeTasks";
