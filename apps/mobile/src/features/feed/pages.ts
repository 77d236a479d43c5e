import { defineFeature } from "../../navigation/defineFeature";

export const feedFeature = defineFeature({});
