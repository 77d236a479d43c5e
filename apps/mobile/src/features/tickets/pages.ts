import { defineFeature } from "../../navigation/defineFeature";

export const ticketsFeature = defineFeature({});
