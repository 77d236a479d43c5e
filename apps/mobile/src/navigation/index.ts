export { go } from "./go";
export { PageHeader } from "./PageHeader";
export type { PageProps } from "./params";
