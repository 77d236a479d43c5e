import { defineFeature } from "../../navigation/defineFeature";

export const checkoutFeature = defineFeature({});
