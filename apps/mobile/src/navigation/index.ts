export { go } from "./go";
export { PageHeader } from "./PageHeader";
export type { CheckoutParams, PageName, PageParams, PageProps } from "./params";
