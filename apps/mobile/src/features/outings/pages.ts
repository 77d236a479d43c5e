import { defineFeature } from "../../navigation/defineFeature";

export const outingsFeature = defineFeature({});
