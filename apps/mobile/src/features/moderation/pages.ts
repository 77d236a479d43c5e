import { defineFeature } from "../../navigation/defineFeature";

export const moderationFeature = defineFeature({});
