import { defineFeature } from "../../navigation/defineFeature";

export const pushFeature = defineFeature({});
