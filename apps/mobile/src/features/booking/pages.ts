import { defineFeature } from "../../navigation/defineFeature";

export const bookingFeature = defineFeature({});
