import { defineFeature } from "../../navigation/defineFeature";

export const floorFeature = defineFeature({});
