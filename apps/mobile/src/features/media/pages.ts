import { defineFeature } from "../../navigation/defineFeature";

export const mediaFeature = defineFeature({});
