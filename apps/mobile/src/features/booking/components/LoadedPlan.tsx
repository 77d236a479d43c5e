export { PlanView as LoadedPlan } from "./PlanView";
