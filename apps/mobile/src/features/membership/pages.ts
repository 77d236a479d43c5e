import { defineFeature } from "../../navigation/defineFeature";

export const membershipFeature = defineFeature({});
