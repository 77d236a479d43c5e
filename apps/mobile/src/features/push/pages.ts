import { defineFeature } from "../../navigation/defineFeature";
import { PushHost } from "./components/PushHost";

export const pushFeature = defineFeature({ whileSignedIn: PushHost });
