import { defineFeature } from "../../navigation/defineFeature";

export const billsFeature = defineFeature({});
