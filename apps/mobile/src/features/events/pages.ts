import { defineFeature } from "../../navigation/defineFeature";

export const eventsFeature = defineFeature({});
