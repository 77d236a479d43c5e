import { defineFeature } from "../../navigation/defineFeature";
import { AccountSync } from "./components/AccountSync";

export const accountFeature = defineFeature({ whileSignedIn: AccountSync });
