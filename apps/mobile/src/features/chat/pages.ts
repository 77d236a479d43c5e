import { defineFeature } from "../../navigation/defineFeature";

export const chatFeature = defineFeature({});
