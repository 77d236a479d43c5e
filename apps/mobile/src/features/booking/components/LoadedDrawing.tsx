export { PlanDrawing as LoadedDrawing } from "./PlanDrawing";
