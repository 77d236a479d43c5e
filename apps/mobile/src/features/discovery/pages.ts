import { defineFeature } from "../../navigation/defineFeature";

export const discoveryFeature = defineFeature({});
